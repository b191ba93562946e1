import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { attempt } from '../../state/errors';
import { changeSettings, themeNames, type ThemeName } from '../../state/settings';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useApp } from '../context';
import { radius } from '../theme/metrics';
import { themes } from '../theme/themes';
import { themedStyles } from '../theme/useTheme';
import { ThemePreview } from './ThemePreview';

function ThemeChoice({ name }: { name: ThemeName }): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const styles = useStyles();
  const chosen = useStore(app.settings, ({ theme }) => theme === name);
  const choose = (): void => void attempt(app, () => changeSettings(app, { theme: name }));
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={choose} style={styles.choice}>
      <View aria-hidden style={[styles.frame, chosen && styles.chosen]}>
        <ThemePreview theme={themes[name]} />
        {chosen && (
          <View style={styles.tick}>
            <Icon name="check" tone="onFill" size={14} />
          </View>
        )}
      </View>
      <Text variant="caption" tone={chosen ? 'accent' : 'text'} style={styles.name}>
        {t(`settings.themes.${name}`)}
      </Text>
    </Touchable>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={useStyles().grid}>
      {themeNames.map((name) => (
        <ThemeChoice key={name} name={name} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: 6 },
  choice: { width: '33.33%', minWidth: 104, flexGrow: 1, padding: 6, gap: 6, borderRadius: radius.control },
  frame: { aspectRatio: 16 / 9, borderRadius: 8, borderWidth: 2, borderColor: theme.border, overflow: 'hidden' },
  chosen: { borderColor: theme.accent },
  tick: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 2,
    borderTopLeftRadius: 6,
    backgroundColor: theme.accent,
  },
  name: { textAlign: 'center' },
}));
