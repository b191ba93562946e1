import truncate from 'es-toolkit/compat/truncate';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ViewerContext } from '../../state/commands/command';
import { describeProblem, judgeCondition } from '../../state/find/draft';
import { startFinding } from '../../state/find/finder';
import type { Direction } from '../../trace/messages';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { withoutLigatures } from '../components/Text';
import { TextField } from '../components/TextField';
import { useDraft } from '../components/useDraft';
import { useViewerAction } from '../context';
import { fonts } from '../theme/fonts';
import { useRoomForPanes } from '../theme/useTheme';
import { Keypad } from './Keypad';
import { useAnswer } from './useAnswer';

const longestHint = 100;

export function FindSheet({ initial, close }: SheetProps<'find'>): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const [text, setText] = useState(initial);
  useDraft(text !== initial);
  const { search, problem } = useAnswer(judgeCondition, text) ?? {};
  const remark = problem && text.trim() ? describeProblem(t, problem) : undefined;
  const reading = search && t('find.readAs', { text: truncate(search.text, { length: longestHint }) });

  // Judged afresh, since Enter can come before the verdict on the last character.
  async function find(context: ViewerContext, direction: Direction): Promise<void> {
    const verdict = await judgeCondition(context, text);
    if (!verdict.search) return;
    close();
    await startFinding(context, text.trim(), verdict.search, direction);
  }

  const actions = (
    <>
      <Button title={t('find.previous')} disabled={!search} onPress={() => act(find, 'previous')} />
      <Button kind="primary" title={t('find.next')} disabled={!search} onPress={() => act(find, 'next')} />
    </>
  );
  return (
    <Sheet title={t('find.title')} onClose={close} actions={actions}>
      <View style={styles.field}>
        <TextField
          // On a phone the keyboard would cover the keys.
          autoFocus={useRoomForPanes()}
          blurOnSubmit={false}
          enterKeyHint="search"
          label={t('find.condition')}
          placeholder={t('find.example')}
          value={text}
          hint={reading ?? remark ?? t('find.hint')}
          error={problem?.code === 'unfinished' ? undefined : remark}
          style={styles.input}
          onChangeText={setText}
          onSubmitEditing={() => act(find, 'next')}
        />
      </View>
      <SheetBody>
        <Keypad text={text} onChange={setText} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // With room for a remark of two lines, so that the keys stay where they are.
  field: { minHeight: 112, paddingHorizontal: 16 },
  input: { fontFamily: fonts.mono, ...withoutLigatures },
});
