import { isEqual, omit } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { paramFields, validateBus, type Decoder, type Problem } from '../../domain/decoders';
import { busFromDraft, draftOf, usualName } from '../../state/decoders/draft';
import type { NamedBus } from '../../state/decoders/edits';
import { attempt } from '../../state/errors';
import { Button } from '../components/Button';
import { Section } from '../components/Page';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useDiscardGuard } from '../components/useDiscardGuard';
import { useApp, useWorkspace } from '../context';
import { ParamInput } from './ParamInput';
import { RoleInput } from './RoleInput';

interface Props extends SheetProps<'decoder'> {
  decoder: Decoder;
  onBack: () => void;
}

/** Errors show at the first attempt to save, and from then on follow each change. */
export function DecoderForm({ decoder, editing, close, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const { hierarchy } = useWorkspace().trace;
  const fields = useMemo(() => paramFields(decoder), [decoder]);
  const [draft, setDraft] = useState(() => draftOf(decoder, editing));
  const [problems, setProblems] = useState<Problem[]>();
  const { release, discard } = useDiscardGuard(!isEqual(draft, draftOf(decoder, editing)));
  const problemWith = (name: string): Problem | undefined => problems?.find(({ field }) => field === name);

  async function isValid(checked: NamedBus): Promise<boolean> {
    const found = await validateBus(hierarchy, busFromDraft(decoder, checked));
    setProblems(found);
    return found.length === 0;
  }

  function change(part: Partial<NamedBus>): void {
    const next = { ...draft, ...part };
    setDraft(next);
    if (problems) void attempt(app, () => isValid(next));
  }

  async function chooseSignal(role: string): Promise<void> {
    const near = draft.roles[role] ?? Object.values(draft.roles).at(-1);
    const path = await app.screens.show('signalPicker', { role, near });
    if (path) change({ roles: { ...draft.roles, [role]: path } });
  }

  async function save(): Promise<void> {
    if (!(await isValid(draft))) return;
    release();
    close(busFromDraft(decoder, draft));
  }

  const actions = (
    <>
      <Text variant="caption" tone="danger" aria-live="polite" style={styles.tally}>
        {problems?.length ? t('transactions.form.toFix', { count: problems.length }) : null}
      </Text>
      {!editing && <Button title={t('transactions.form.back')} onPress={() => void discard(onBack)} />}
      <Button
        kind="primary"
        title={t(editing ? 'transactions.form.save' : 'transactions.addDecoder')}
        onPress={() => void attempt(app, save)}
      />
    </>
  );
  return (
    <Sheet tall title={decoder.name} onClose={close} actions={actions}>
      <SheetBody>
        <Section title={t('transactions.form.signals')}>
          {Object.entries(decoder.roles).map(([name, { required }]) => (
            <RoleInput
              key={name}
              name={name}
              required={required}
              path={draft.roles[name]}
              problem={problemWith(name)}
              onChoose={() => void chooseSignal(name)}
              onClear={() => change({ roles: omit(draft.roles, [name]) })}
            />
          ))}
        </Section>
        {fields.map((field) => (
          <ParamInput
            key={field.name}
            field={field}
            value={draft.params[field.name]}
            isWrong={problemWith(field.name) !== undefined}
            onChange={(value) => change({ params: { ...draft.params, [field.name]: value } })}
          />
        ))}
        <TextField
          label={t('transactions.form.name')}
          placeholder={usualName(draft)}
          value={draft.name}
          onChangeText={(name) => change({ name })}
        />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({ tally: { flexGrow: 1, alignSelf: 'center' } });
