import { uniq } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openName, withName, withOperator, withoutLastToken, withValue } from '../../domain/find/compose';
import { RowNames } from '../../domain/find/names';
import { viewerContext } from '../../state/commands/command';
import { suggestValues } from '../../state/find/draft';
import { searchableRows } from '../../state/find/subjects';
import { IconButton } from '../components/Button';
import { useApp, useWorkspace } from '../context';
import { Key, KeyGroup } from './Keys';
import { useAnswer } from './useAnswer';

const operators = ['==', '!=', '<', '<=', '>', '>=', '&&', '||', '!', '(', ')'];
const states = ['0', '1', 'X', 'Z'];

/** Selected rows come first, so any row can be given a key. */
const mostKeys = 60;

/** Writes a condition without the keyboard. */
export function Keypad({ text, onChange }: { text: string; onChange: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const workspace = useWorkspace();
  const [names] = useState(() => {
    const rows = searchableRows(viewerContext(app, workspace));
    const rowNames = new RowNames(rows);
    return uniq(rows.slice(0, mostKeys).map((row) => rowNames.shortestName(row)));
  });
  const { atCursor, labels = [] } = useAnswer(suggestValues, text) ?? {};
  const takesValue = text.trim() === '' || openName(text) !== undefined;
  const valueKey = (value: string): Parameters<typeof Key>[0] => ({
    text: value,
    disabled: !takesValue,
    onPress: () => onChange(withValue(text, value)),
  });

  return (
    <>
      <KeyGroup title={t('find.operators')}>
        {operators.map((operator) => (
          <Key key={operator} text={operator} tone="accent" onPress={() => onChange(withOperator(text, operator))} />
        ))}
        <IconButton label={t('find.deleteLast')} icon="backspace" onPress={() => onChange(withoutLastToken(text))} />
        <IconButton label={t('common.clear')} icon="eraser" onPress={() => onChange('')} />
      </KeyGroup>
      <KeyGroup inOneLine title={t('find.values')}>
        {atCursor && <Key {...valueKey(atCursor)} text={t('find.atCursor', { value: atCursor })} tone="cursorA" />}
        {uniq([...states, ...labels.slice(0, mostKeys)]).map((value) => (
          <Key key={value} {...valueKey(value)} />
        ))}
      </KeyGroup>
      {names.length > 0 && (
        <KeyGroup title={t('find.rows')}>
          {names.map((name) => (
            <Key key={name} text={name} onPress={() => onChange(withName(text, name))} />
          ))}
        </KeyGroup>
      )}
    </>
  );
}
