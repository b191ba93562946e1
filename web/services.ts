import { once } from 'es-toolkit';
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import { sampleAssets } from '../sample/assets';
import type { Services, Unsubscribe } from '../src/services';
import { configuredCollector } from '../usage.config';
import { createBackButton } from './backButton';
import { openDatabase } from './database';
import { desk, listen } from './desk';
import { createWebEngine } from './engine';
import { onDelivery } from './incoming';
import { loadSkia } from './skia';

function keepAwake(): Unsubscribe {
  // A browser may refuse, as it does to save the battery, and drops the lock whenever the page is hidden.
  const request = async (): Promise<WakeLockSentinel | undefined> =>
    navigator.wakeLock?.request().catch(() => undefined);
  let lock = request();
  const unsubscribe = listen(document, 'visibilitychange', () => (lock = request()));
  return () => {
    unsubscribe();
    void lock.then((held) => held?.release());
  };
}

function guardLeaving(wouldLoseWork: () => boolean): Unsubscribe {
  const ask = (event: Event): void => void (wouldLoseWork() && event.preventDefault());
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}

export async function createWebServices(): Promise<Services> {
  const { incomingFile, ...fileServices } = createWebEngine();
  const { language, region } = new Intl.Locale(navigator.language);
  return {
    ...fileServices,
    sql: await openDatabase(),
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, base64: false });
      return assets?.flatMap(({ file }) => (file ? incomingFile(file) : [])) ?? [];
    },
    onIncomingFiles: (listener) => onDelivery((files) => listener(files.map(incomingFile))),
    async sampleFile(run) {
      const response = await fetch(Asset.fromModule(sampleAssets[run]).uri);
      return incomingFile(new File([await response.blob()], `${run}.fst`));
    },
    locale: { language, region: region ?? null },
    copyText: (text) => navigator.clipboard.writeText(text),
    keepAwake,
    usage: configuredCollector,
    declareLanguage: (tag) => void (document.documentElement.lang = tag),
    keepStorage: once(() => void navigator.storage.persist()),
    guardLeaving,
    loadSkia,
    desk,
    backButton: createBackButton(),
  };
}
