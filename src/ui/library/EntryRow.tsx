import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { IconName } from '../../state/commands/command';
import { attempt } from '../../state/errors';
import type { Anchor, MenuItem } from '../../state/screens';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { ListRow } from '../components/ListRow';
import { Text } from '../components/Text';
import { usePressInPlace } from '../components/usePressInPlace';
import { useApp } from '../context';
import { themedStyles } from '../theme/useTheme';

interface Props {
  icon: IconName;
  name: string;
  facts: string;
  onOpen: () => unknown;
  onRename: () => unknown;
  /** For its menu, between Rename and Delete. */
  moreItems?: MenuItem[];
  /** It asks first. */
  onDelete: () => unknown;
}

/** A trace or session. A swipe deletes it, and so does its menu, for those who cannot swipe. */
export function EntryRow({ icon, name, facts, onOpen, onRename, moreItems = [], onDelete }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const app = useApp();
  const swipeable = useRef<SwipeableMethods>(null);
  const opening = usePressInPlace(() => void attempt(app, onOpen, name));

  function showMenu(anchor?: Anchor): void {
    const items: MenuItem[] = [
      { title: t('library.rename'), icon: 'pencil', run: onRename },
      ...moreItems,
      { title: t('library.delete'), icon: 'trash2', destructive: true, run: onDelete },
    ];
    void app.screens.show('menu', { title: name, items, anchor });
  }

  const underneath = (): ReactNode => (
    <View aria-hidden style={styles.underneath}>
      <Icon name="trash2" tone="onFill" />
      <Text variant="caption" tone="onFill">
        {t('library.delete')}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={underneath}
      childrenContainerStyle={styles.row}
      onSwipeableWillOpen={() => void attempt(app, onDelete, name).then(() => swipeable.current?.close())}
    >
      <ListRow icon={icon} title={name} subtitle={facts} onRightClick={showMenu} style={styles.fill} {...opening} />
      <IconButton label={t('viewer.menuOf', { name })} icon="ellipsisVertical" tone="muted" onPress={showMenu} />
    </Swipeable>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: theme.surface },
  fill: { flex: 1 },
  underneath: { width: 104, alignItems: 'center', justifyContent: 'center', gap: 2, backgroundColor: theme.danger },
}));
