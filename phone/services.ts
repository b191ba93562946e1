import { open } from '@op-engineering/op-sqlite';
import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import * as sharing from 'expo-sharing';
import { Linking, Platform } from 'react-native';
import * as zipArchive from 'react-native-zip-archive';

import { nativeEngine } from '../modules/trace-engine';
import { createEngine } from '../modules/trace-engine/src/client';
import { sampleAssets } from '../sample/assets';
import type { Services, Unsubscribe } from '../src/services';
import { configuredCollector } from '../usage.config';
import { clearCaches } from './caches';
import { type Accept, acceptDeliveries } from './deliveries';
import { drainQueues, type IncomingQueue, takeShared } from './incoming';
import { createShareFile } from './outgoing';
import { createSandbox } from './sandbox';
import { createPhoneZip } from './zip';

// Beside the database, since the app removes what it does not know from its sandbox.
const sandboxFolder = 'traces';

let wakeLocks = 0;

function keepAwake(): Unsubscribe {
  const tag = `viewer-${wakeLocks++}`;
  void activateKeepAwakeAsync(tag);
  return () => void deactivateKeepAwake(tag);
}

function incomingQueues(accept: Accept): IncomingQueue[] {
  const opened: IncomingQueue = {
    take: async () => (await nativeEngine.takeIncoming()).map(accept),
    watch: (onGrowth) => nativeEngine.addListener('onIncoming', onGrowth),
  };
  // The share extension announces its files by opening a link to the app.
  const shared: IncomingQueue = {
    take: async () => takeShared(sharing, fileSystem, accept),
    watch: (onGrowth) => Linking.addEventListener('url', onGrowth),
  };
  // On Android the module queues shared files too, since expo-sharing drops plain-text attachments and all names.
  return Platform.OS === 'ios' ? [opened, shared] : [opened];
}

export function createPhoneServices(): Services {
  const storageRoot = nativeEngine.storageRoot();
  const database = open({ name: 'library.db', location: storageRoot });
  const sandbox = createSandbox(fileSystem, storageRoot, sandboxFolder);
  const sandboxPath = `${storageRoot}/${sandboxFolder}`;
  const engine = createEngine<string>({
    root: sandboxPath,
    call: (request) => nativeEngine.call(request),
    callWithFile: (uri, request) => nativeEngine.callWithFile(uri, request),
  });
  const accept = acceptDeliveries(fileSystem, engine.importFile);
  const [{ languageCode, regionCode }] = getLocales();
  return {
    engine,
    sandbox,
    shareFile: createShareFile(fileSystem, sharing, sandboxPath),
    zip: createPhoneZip(fileSystem, zipArchive, sandbox, sandboxPath),
    sql: async (statement, parameters) => (await database.execute(statement, parameters)).rows,
    async pickFiles() {
      // The picker's own copying shows no progress. iOS hands over a copy all the same.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      return assets?.map(({ uri, name }) => accept({ uri, name, isCopy: Platform.OS === 'ios' })) ?? [];
    },
    onIncomingFiles: drainQueues(incomingQueues(accept)),
    async sampleFile(run) {
      // In a release this reads the app's own package, not the network.
      const { localUri, uri } = await Asset.fromModule(sampleAssets[run]).downloadAsync();
      return accept({ uri: localUri ?? uri, name: `${run}.fst`, isCopy: false });
    },
    locale: { language: languageCode ?? 'en', region: regionCode },
    copyText: async (text) => void (await setStringAsync(text)),
    keepAwake,
    usage: configuredCollector,
    clearCaches: async () => clearCaches(fileSystem),
  };
}
