import { clamp, without } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { parseFracBits } from '../../domain/formats/analog';
import { curveHeight } from '../../domain/scene/waves/look';
import { analogModes, mostFracBits, rowHeights, type AnalogMode } from '../../domain/session/model';
import { Button, IconButton } from '../components/Button';
import { Chip } from '../components/Chip';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';

function HeightStepper({ height, onChange }: { height: number; onChange: (height: number) => void }): ReactNode {
  const { t } = useTranslation();
  const { least, most } = rowHeights;
  const step = (rows: number): void => onChange(clamp(height + rows * least, least, most));
  return (
    <View role="group" aria-label={t('rows.height')} style={styles.line}>
      <Text style={styles.fill}>{t('rows.height')}</Text>
      <IconButton label={t('rows.shorter')} icon="minus" disabled={height <= least} onPress={() => step(-1)} />
      <Text aria-live="polite">{t('rows.count', { count: Math.round(height / least) })}</Text>
      <IconButton label={t('rows.taller')} icon="plus" disabled={height >= most} onPress={() => step(1)} />
    </View>
  );
}

/** It opens on a curve, since that is what one comes for. A row that is one already can be turned off. */
export function AnalogSheet({ initial, onlyReals, whyNoFloat, close }: SheetProps<'analog'>): ReactNode {
  const { t } = useTranslation();
  const [analog, setAnalog] = useState<AnalogMode>(onlyReals || initial.analog === 'float' ? 'float' : 'fixed');
  const [unsigned, setUnsigned] = useState(initial.unsigned);
  const [typedBits, setTypedBits] = useState(String(initial.fracBits));
  const [height, setHeight] = useState(initial.height);

  const fracBits = analog === 'fixed' ? parseFracBits(typedBits) : initial.fracBits;
  const refusal = analog === 'float' ? whyNoFloat : undefined;
  const isValid = fracBits !== undefined && !refusal;
  const apply = (): void => void (isValid && close({ analog, unsigned, fracBits, height }));
  const actions = (
    <>
      {initial.analog !== 'off' && <Button title={t('rows.modes.off')} onPress={() => close({ analog: 'off' })} />}
      <Button kind="primary" title={t('rows.showCurve')} disabled={!isValid} onPress={apply} />
    </>
  );

  return (
    <Sheet title={t('rows.analog')} onClose={close} actions={actions}>
      <SheetBody>
        {!onlyReals && (
          <View style={styles.line}>
            <View role="radiogroup" aria-label={t('rows.format')} style={[styles.line, styles.fill]}>
              {without(analogModes, 'off').map((mode) => (
                <Chip
                  key={mode}
                  role="radio"
                  title={t(`rows.modes.${mode}`)}
                  checked={mode === analog}
                  onPress={() => setAnalog(mode)}
                />
              ))}
            </View>
            {analog === 'fixed' && (
              <Chip title={t('rows.unsigned')} checked={unsigned} onPress={() => setUnsigned(!unsigned)} />
            )}
          </View>
        )}
        {refusal && (
          <Text role="alert" variant="label" tone="danger">
            {refusal}
          </Text>
        )}
        {analog === 'fixed' && (
          <TextField
            selectTextOnFocus
            inputMode="numeric"
            label={t('rows.fracBits')}
            value={typedBits}
            error={fracBits === undefined ? t('rows.badFracBits', { most: mostFracBits }) : undefined}
            hint={t('rows.fracBitsHint', { fracBits })}
            onChangeText={setTypedBits}
            onSubmitEditing={apply}
          />
        )}
        <HeightStepper height={curveHeight(height)} onChange={setHeight} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});
