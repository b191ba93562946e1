import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { attempt } from '../../state/errors';
import { Sheet, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { useApp } from '../context';

interface Licence {
  libraries: string[];
  paragraphs: string[];
}

function renderLicence({ item }: { item: Licence }): ReactElement {
  return (
    <View style={styles.licence}>
      <Text variant="label">{item.libraries.join(', ')}</Text>
      <Text variant="caption" tone="muted">
        {item.paragraphs.join('\n\n')}
      </Text>
    </View>
  );
}

export function LicencesSheet({ close }: SheetProps<'licences'>): ReactNode {
  const app = useApp();
  const { t } = useTranslation();
  const [licences, setLicences] = useState<Licence[]>([]);

  // They are long and seldom read, so they load only here.
  useEffect(() => {
    void attempt(app, async () => setLicences((await import('../../../assets/notices.json')).default));
  }, [app]);

  return (
    <Sheet tall title={t('settings.licences')} onClose={close}>
      <FlatList tabIndex={0} data={licences} renderItem={renderLicence} initialNumToRender={2} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ licence: { padding: 16, gap: 8 } });
