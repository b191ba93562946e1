import type { ExpoConfig } from 'expo/config';

const appId = 'org.waveformviewer.app';
const ground = '#0d1117';
const glyph = './assets/icon-foreground.png';

interface FileType {
  name: string;
  extensions: string[];
  mimeType: string;
}

const otherToolsTypes: FileType[] = [
  { name: 'VCD', extensions: ['vcd'], mimeType: 'application/vnd.gtkwave-vcd' },
  { name: 'FST', extensions: ['fst'], mimeType: 'application/vnd.gtkwave-fst' },
  { name: 'GHW', extensions: ['ghw'], mimeType: 'application/vnd.gtkwave-ghw' },
  { name: 'LXT', extensions: ['lxt'], mimeType: 'application/vnd.gtkwave-lxt' },
  { name: 'LXT2', extensions: ['lxt2'], mimeType: 'application/vnd.gtkwave-lxt2' },
  { name: 'LX2', extensions: ['lx2'], mimeType: 'application/vnd.gtkwave-lx2' },
  { name: 'GTKW', extensions: ['gtkw', 'sav'], mimeType: 'application/vnd.gtkwave-gtkw' },
];
const shareType: FileType = { name: 'WAVEZIP', extensions: ['wavezip'], mimeType: 'application/x-wavezip' };

/** The browser build registers them too. */
export const fileTypes = [...otherToolsTypes, shareType];

const compressedTypes = {
  ios: ['org.gnu.gnu-zip-archive', 'public.bzip2-archive', 'public.zip-archive'],
  android: ['gzip', 'x-gzip', 'x-bzip2', 'zip', 'x-zip-compressed'].map((subtype) => `application/${subtype}`),
};

// Android matches on the MIME type alone. Mail programs take .vcd for a CD image and .fst for a picture.
const guessedMimeTypes = ['application/octet-stream', 'text/plain', 'application/x-cdlink', 'image/vnd.fst'];

const identifierOf = ({ name }: FileType) => `${appId}.${name.toLowerCase()}`;

const declarationOf = (type: FileType) => ({
  UTTypeIdentifier: identifierOf(type),
  UTTypeDescription: type.name,
  UTTypeConformsTo: ['public.data', 'public.content'],
  UTTypeTagSpecification: { 'public.filename-extension': type.extensions, 'public.mime-type': [type.mimeType] },
});

const documentType = (name: string, rank: 'Owner' | 'Default' | 'Alternate', identifiers: string[]) => ({
  CFBundleTypeName: name,
  CFBundleTypeRole: 'Viewer',
  LSHandlerRank: rank,
  LSItemContentTypes: identifiers,
});

const accessedApi = (category: string, reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const usageCountData = (type: string) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: false,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAnalytics'],
});

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: appId,
  supportsTablet: true,
  userInterfaceStyle: 'automatic',
  infoPlist: {
    // A trace of 1 GB is then copied once, with progress, rather than first into the Inbox.
    LSSupportsOpeningDocumentsInPlace: true,
    UTImportedTypeDeclarations: otherToolsTypes.map(declarationOf),
    UTExportedTypeDeclarations: [declarationOf(shareType)],
    CFBundleDocumentTypes: [
      documentType('Annotated waveform', 'Owner', [identifierOf(shareType)]),
      documentType('Trace or GTKWave session', 'Default', otherToolsTypes.map(identifierOf)),
      documentType('Compressed trace', 'Alternate', compressedTypes.ios),
    ],
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [usageCountData('ProductInteraction'), usageCountData('DeviceID')],
    NSPrivacyAccessedAPITypes: [
      // The engine calls fstat on the app's own files and on those that the user hands it.
      accessedApi('FileTimestamp', ['C617.1', '3B52.1']),
      // The share extension lists its files in the app group's defaults.
      accessedApi('UserDefaults', ['1C8F.1']),
    ],
  },
};

const viewedMimeTypes = [...fileTypes.map((type) => type.mimeType), ...compressedTypes.android, ...guessedMimeTypes];

const android: ExpoConfig['android'] = {
  package: appId,
  allowBackup: false,
  adaptiveIcon: { foregroundImage: glyph, monochromeImage: glyph, backgroundColor: ground },
  blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'VIBRATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
    (name) => `android.permission.${name}`,
  ),
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      data: [{ scheme: 'content' }, ...viewedMimeTypes.map((mimeType) => ({ mimeType }))],
    },
    { action: 'SEND', category: ['DEFAULT'], data: [{ mimeType: '*/*' }] },
    { action: 'SEND_MULTIPLE', category: ['DEFAULT'], data: [{ mimeType: '*/*' }] },
  ],
};

export default {
  name: 'Waveform Viewer',
  slug: 'waveform-viewer',
  scheme: 'waveform-viewer',
  platforms: ['ios', 'android'],
  orientation: 'default',
  icon: './assets/icon.png',
  ios,
  android,
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true }, android: { buildArchs: ['arm64-v8a', 'x86_64'] } }],
    ['expo-localization', { supportedLocales: ['en', 'zh-Hans', 'ja', 'ko'] }],
    // On Android this plugin would rewrite a shared file's intent before the engine's module could queue it.
    [
      'expo-sharing',
      { ios: { enabled: true, appGroupId: `group.${appId}`, activationRule: { supportsFileWithMaxCount: 20 } } },
    ],
    ['expo-splash-screen', { image: glyph, imageWidth: 240, backgroundColor: ground }],
  ],
} satisfies ExpoConfig;
