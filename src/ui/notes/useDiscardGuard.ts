import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useApp } from '../context';

/** Asks before a sheet with unsaved text closes, by whatever means. Gives a function that lets it close unasked. */
export function useDiscardGuard(unsaved: boolean): () => void {
  const { t, screens } = useApp();
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('notes.discard.title'),
      message: t('notes.discard.message'),
      action: t('notes.discard.action'),
      destructive: true,
    };
    if (released.current || (await screens.show('confirm', question))) navigation.dispatch(data.action);
  });
  return () => void (released.current = true);
}
