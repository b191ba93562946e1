import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colours, type Colour } from '../../domain/fields';
import { noteKinds, type NoteKind } from '../../domain/notes/model';
import type { IconName } from '../../state/commands/command';
import { Icon } from '../components/Icon';
import { Swatch } from '../components/Swatch';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, target } from '../theme/metrics';
import { translucent } from '../theme/palette';
import { themedStyles } from '../theme/useTheme';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

const kindIcons: Record<NoteKind, IconName> = {
  callout: 'messageSquare',
  arrow: 'arrowRight',
  band: 'rectangleHorizontal',
};

export function KindField({ value, onChange }: Props<NoteKind>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('notes.kind')} style={styles.kinds}>
      {noteKinds.map((kind) => (
        <Touchable
          key={kind}
          role="radio"
          aria-checked={kind === value}
          style={[styles.choice, styles.kind, kind === value && styles.chosen]}
          onPress={() => onChange(kind)}
        >
          <Icon name={kindIcons[kind]} tone={kind === value ? 'accent' : 'muted'} size={16} />
          <Text variant="label" tone={kind === value ? 'accent' : 'text'}>
            {t(`notes.kinds.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function ColourField({ value, onChange }: Props<Colour>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('notes.colour')} style={styles.colours}>
      {colours.map((colour) => (
        <Touchable
          key={colour}
          role="radio"
          aria-label={t(`rows.colours.${colour}`)}
          aria-checked={colour === value}
          style={[styles.choice, colour === value && styles.chosen]}
          onPress={() => onChange(colour)}
        >
          <Swatch colour={colour} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  kinds: { flexDirection: 'row', gap: 8 },
  // Seven targets fit the smallest phone only if they reach into the margins.
  colours: { marginHorizontal: -11, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  choice: {
    minWidth: target,
    minHeight: target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  kind: { flex: 1, flexDirection: 'row', gap: 6, backgroundColor: theme.raised },
  chosen: { borderColor: theme.accent, backgroundColor: translucent(theme.accent, 0.12) },
}));
