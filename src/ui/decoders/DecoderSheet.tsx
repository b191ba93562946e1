import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { decoderFor, protocols } from '../../domain/decoders';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { DecoderForm } from './DecoderForm';
import { DetectedBuses } from './DetectedBuses';

/** Offers the detected buses and then the protocols, each of which leads to its form. Editing starts at the form. */
export function DecoderSheet({ editing, close }: SheetProps<'decoder'>): ReactNode {
  const { t } = useTranslation();
  const [decoder, setDecoder] = useState(editing && decoderFor(editing.protocol));
  if (decoder)
    return <DecoderForm decoder={decoder} editing={editing} close={close} onBack={() => setDecoder(undefined)} />;
  return (
    <Sheet tall title={t('transactions.addDecoder')} onClose={close}>
      <SheetBody>
        <DetectedBuses onChoose={close} />
        <View style={styles.protocols}>
          <Text role="heading" aria-level={2} variant="label" tone="muted" style={styles.heading}>
            {t('transactions.form.byHand')}
          </Text>
          {protocols.map((each) => (
            <Button key={each.protocol} title={each.name} style={styles.protocol} onPress={() => setDecoder(each)} />
          ))}
        </View>
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  protocols: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  heading: { width: '100%' },
  protocol: { flexGrow: 1, flexBasis: 110, paddingHorizontal: 4 },
});
