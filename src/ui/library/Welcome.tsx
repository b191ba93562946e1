import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openSample } from '../../state/commands/decoders';
import { openFile } from '../../state/commands/general';
import { importGtkwave } from '../../state/commands/gtkwave';
import { CommandButtons } from '../components/CommandButton';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { WelcomePicture } from './WelcomePicture';

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <View style={styles.column}>
        <WelcomePicture />
        <View style={styles.group}>
          <Text role="heading" variant="display">
            {t('common.appName')}
          </Text>
          <Text tone="muted">{t('library.welcome')}</Text>
        </View>
        <View style={styles.group}>
          <CommandButtons commands={[openSample, openFile, importGtkwave]} />
        </View>
        <Text variant="caption" tone="muted">
          {t('library.staysOnDevice')}
        </Text>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    padding: 8,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 24,
  },
  group: { gap: 10 },
});
