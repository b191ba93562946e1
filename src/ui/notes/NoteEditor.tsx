import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countCharacters, mostCharacters, noteText, type NoteDraft } from '../../domain/notes/model';
import { changeOf } from '../../domain/notes/staleness';
import type { ViewerContext } from '../../state/commands/command';
import { endFor } from '../../state/notes/editor';
import { removeNote, saveNote } from '../../state/notes/edits';
import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useDiscardGuard } from '../components/useDiscardGuard';
import { useViewerAction, useWorkspaceState } from '../context';
import { AcceptButton, NoteChange } from './NoteChange';
import { ColourField, KindField } from './NoteFields';
import { NotePlace } from './NotePlace';

export function NoteEditor({ initial, id, close }: SheetProps<'note'>): ReactNode {
  const { t } = useTranslation();
  const act = useViewerAction();
  const stored = useWorkspaceState(({ notes }) => (id === undefined ? undefined : notes[id]));
  const isStale = useWorkspaceState(({ observations }) => Boolean(stored && changeOf(stored, observations)));
  const [draft, setDraft] = useState(initial);
  const [busy, setBusy] = useState(false);
  const text = draft.text.replace(/\r\n?/g, '\n').trim();
  const { release } = useDiscardGuard(text !== initial.text.trim());
  const fits = noteText.safeParse(text).success;
  const counter = { length: countCharacters(text), most: mostCharacters };

  const change = (changes: Partial<NoteDraft>): void => setDraft((before) => ({ ...before, ...changes }));

  function whileBusy(work: (context: ViewerContext) => Promise<void>): void {
    setBusy(true);
    act((context) => work(context).finally(() => setBusy(false)));
  }

  /** An arrow or a band is given an end if it has none, and a callout loses its end. */
  function reshape(changes: Partial<NoteDraft>): void {
    const next = { ...draft, ...changes };
    if (next.kind === 'callout') change({ ...changes, t1: null });
    else whileBusy(async (context) => change({ ...changes, t1: next.t1 ?? (await endFor(context, next)) }));
  }

  function finish(action: (context: ViewerContext) => unknown): void {
    whileBusy(async (context) => {
      await action(context);
      release();
      close();
    });
  }

  const actions = (
    <>
      {stored && (
        <Button
          title={t('notes.remove')}
          icon="trash2"
          style={styles.remove}
          onPress={() => finish((context) => removeNote(context, stored))}
        />
      )}
      <Button
        kind="primary"
        title={t('notes.save')}
        disabled={!fits || busy}
        onPress={() => finish((context) => saveNote(context, { ...draft, text }, stored))}
      />
    </>
  );

  return (
    <Sheet title={t(id === undefined ? 'notes.add' : 'notes.edit')} onClose={close} actions={actions}>
      <SheetBody>
        {stored && isStale && (
          <View style={styles.change}>
            <NoteChange note={stored} />
            <AcceptButton note={stored} />
          </View>
        )}
        <TextField
          multiline
          autoCorrect
          autoFocus={id === undefined}
          label={t('notes.text')}
          value={draft.text}
          hint={t('notes.counter', counter)}
          error={fits ? undefined : t('notes.tooLong', counter)}
          style={styles.text}
          onChangeText={(typed) => change({ text: typed })}
        />
        <KindField value={draft.kind} onChange={(kind) => reshape({ kind })} />
        <NotePlace draft={draft} stored={stored} onChange={reshape} />
        <ColourField value={draft.colour} onChange={(colour) => change({ colour })} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { height: 88, paddingVertical: 10, textAlignVertical: 'top' },
  remove: { marginRight: 'auto' },
});
