import { useState, type ReactNode } from 'react';

import { Button } from '../components/Button';
import { Sheet, SheetBody, type SheetProps } from '../components/Sheet';
import { TextField } from '../components/TextField';
import { useDraft } from '../components/useDraft';

export function PromptSheet({ title, label, initial, action, close }: SheetProps<'prompt'>): ReactNode {
  const [text, setText] = useState(initial);
  const answer = text.trim();
  useDraft(text !== initial);
  const submit = (): void => void (answer && close(answer));
  return (
    <Sheet
      title={title}
      onClose={close}
      actions={<Button kind="primary" title={action} disabled={!answer} onPress={submit} />}
    >
      <SheetBody>
        <TextField
          autoFocus
          selectTextOnFocus
          label={label}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
        />
      </SheetBody>
    </Sheet>
  );
}
