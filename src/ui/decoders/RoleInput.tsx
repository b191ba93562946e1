import { uniq } from 'es-toolkit';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Problem } from '../../domain/decoders';
import type { Path } from '../../trace/messages';
import { joinPath, scopeOf } from '../../trace/paths';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { PathText } from '../components/PathText';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { target } from '../theme/metrics';

interface Props {
  name: string;
  required: boolean;
  path?: Path;
  problem?: Problem;
  onChoose: () => void;
  onClear: () => void;
}

function describe(t: TFunction, problem: Problem, required: boolean): string {
  if (problem.code === 'missingSignal') return t('transactions.form.missingSignal');
  if (problem.code !== 'width')
    return t(required ? 'transactions.form.missingRole' : 'transactions.form.missingAnyRole');
  return t('transactions.form.width', { width: problem.width, allowed: uniq([problem.min, problem.max]).join('–') });
}

export function RoleInput({ name, required, path, problem, onChoose, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const need = t(required ? 'transactions.form.required' : 'transactions.form.optional');
  return (
    <View role="group" aria-label={name}>
      <View style={styles.line}>
        <Touchable
          aria-label={t('canvas.nameAndValue', { name, value: path ? joinPath(path) : need })}
          style={styles.choice}
          onPress={onChoose}
        >
          <Text style={styles.name}>{name}</Text>
          <View style={styles.signal}>
            <Text variant="label" tone={path ? 'accent' : 'muted'} numberOfLines={1}>
              {path?.at(-1) ?? need}
            </Text>
            {path && <PathText path={scopeOf(path)} />}
          </View>
          {!path && <Icon name="chevronRight" tone="muted" size={18} />}
        </Touchable>
        {path && (
          <IconButton
            label={t('transactions.form.clearRole', { role: name })}
            icon="x"
            tone="muted"
            onPress={onClear}
          />
        )}
      </View>
      {problem && (
        <Text variant="caption" tone="danger" style={styles.problem}>
          {describe(t, problem, required)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  choice: { flex: 1, minHeight: target, paddingHorizontal: 13, flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { minWidth: 76 },
  signal: { flex: 1 },
  problem: { paddingHorizontal: 13, paddingBottom: 8 },
});
