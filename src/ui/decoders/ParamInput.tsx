import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ParamField } from '../../domain/decoders';
import { choiceTitle, paramTitle } from '../../state/decoders/words';
import { Chip } from '../components/Chip';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';

interface Props {
  field: ParamField;
  value: unknown;
  isWrong: boolean;
  onChange: (value: unknown) => void;
}

export function ParamInput({ field, value, isWrong, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = paramTitle(t, field.name);
  if (field.type === 'number') {
    const rule = t(`transactions.form.${Number.isInteger(field.min) ? 'range' : 'positive'}`, { replace: field });
    const error = isWrong ? rule : undefined;
    return <TextField label={label} inputMode="decimal" value={String(value)} error={error} onChangeText={onChange} />;
  }
  return (
    <View role="radiogroup" aria-label={label} style={styles.line}>
      <View style={styles.label}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {isWrong && (
          <Text variant="caption" tone="danger">
            {t('transactions.form.choice')}
          </Text>
        )}
      </View>
      {(field.type === 'choice' ? field.choices : [false, true]).map((choice) => (
        <Chip
          key={String(choice)}
          role="radio"
          title={choiceTitle(t, choice)}
          checked={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A chip's target is taller than it looks.
  line: { marginVertical: -6, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  label: { flexGrow: 1 },
});
