import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useApp } from '../context';
import { useDraft } from './useDraft';

interface DiscardGuard {
  /** Lets the sheet close unasked, once its content is saved. */
  release(): void;
  /** Asks as closing does, for a step that drops the content and leaves the sheet open. */
  discard(step: () => void): Promise<void>;
}

/** Asks before a sheet with unsaved changes closes, by whatever means. */
export function useDiscardGuard(isChanged: boolean): DiscardGuard {
  const { t, screens } = useApp();
  const navigation = useNavigation();
  const released = useRef(false);

  async function discard(step: () => void): Promise<void> {
    const question = {
      title: t('recovery.discard.title'),
      message: t('recovery.discard.message'),
      action: t('recovery.discard.action'),
      destructive: true,
    };
    if (!isChanged || released.current || (await screens.show('confirm', question))) step();
  }

  useDraft(isChanged);
  usePreventRemove(isChanged, ({ data }) => discard(() => navigation.dispatch(data.action)));
  return { release: () => void (released.current = true), discard };
}
