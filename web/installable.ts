// Makes the exported site an app that installs, opens traces and works offline. Every address in it is relative, so
// it holds under any BASE_URL.
import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

import { fileTypes } from '../app.config';
import { appName } from '../src/ui/languages/en/common.json';
import { themes } from '../src/ui/theme/themes';

const site = process.argv[2]!;

const icons = [
  { src: 'icon.svg', sizes: 'any', type: 'image/svg+xml' },
  { src: 'icon.png', sizes: '1024x1024', type: 'image/png' },
];

const accept = Object.fromEntries(
  fileTypes.map(({ mimeType, extensions }) => [mimeType, extensions.map((extension) => `.${extension}`)]),
);

const manifest = {
  name: appName,
  start_url: './',
  display: 'standalone',
  background_color: themes.dark.canvas,
  theme_color: themes.dark.surface,
  icons,
  file_handlers: [{ action: './', accept }],
  // The library can be open in one window only.
  launch_handler: { client_mode: 'focus-existing' },
};

writeFileSync(join(site, 'manifest.webmanifest'), JSON.stringify(manifest));
for (const { src } of icons) copyFileSync(join(__dirname, '../assets', src), join(site, src));

// A new version is stored whole beside the old one, and takes over once no window uses that. So the two never mix.
void generateSW({
  globDirectory: site,
  globPatterns: ['**/*'],
  // By default it would leave out the fonts and CanvasKit, whose paths name node_modules.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  ignoreURLParametersMatching: [/./],
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: join(site, 'offline.js'),
});
