import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { openSample } from '../../state/commands/decoders';
import { openFile } from '../../state/commands/general';
import { importGtkwave } from '../../state/commands/gtkwave';
import { CommandButtons } from '../components/CommandButton';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import { windowSize } from '../theme/windowSize';
import { postureOf } from '../viewer/arrangement';
import { WelcomePicture } from './WelcomePicture';

export function Welcome(): ReactNode {
  const { t } = useTranslation();
  const isSideways = useStore(windowSize, postureOf) === 'sideways';
  return (
    <Page>
      <View style={[styles.whole, isSideways && styles.across]}>
        <View style={[styles.column, isSideways && styles.half]}>
          <WelcomePicture />
        </View>
        <View style={[styles.column, isSideways && styles.half]}>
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
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1, paddingHorizontal: 8, alignItems: 'center', justifyContent: 'center', gap: 24 },
  across: { flexDirection: 'row' },
  column: { width: '100%', maxWidth: 404, gap: 24 },
  half: { flexShrink: 1, gap: 10 },
  group: { gap: 10 },
});
