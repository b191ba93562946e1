const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

const outsideSrc = {
  regex: '^(\\.\\./)+(phone|web|cli|test|bench|collector|modules)(/|$)',
  message: 'src/ gets these through Services.',
};
const wrappedByServices = {
  regex:
    '^(node:|@op-engineering/|react-native-zip-archive|expo-(sqlite|file-system|document-picker|sharing|keep-awake|localization|clipboard))',
  message: 'A service wraps this library.',
};
const screenLibraries = { regex: '^(react|expo|@react-|@shopify/)', message: 'Only src/ui knows React.' };
const layersAbove = (...layers) => ({
  regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
  message: 'Imports point down: ui, state, domain, trace.',
});
const restrict = (folder, ...patterns) => ({
  files: [`${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns: [outsideSrc, wrappedByServices, ...patterns] }] },
});

// The types of the browser and of Node declare them all. React Native has a Blob, but it takes no bytes.
const missingOnPhones = [
  ...['crypto', 'document', 'localStorage', 'indexedDB', 'Blob', 'Buffer', 'Worker', 'MessageChannel'],
  ...['CompressionStream', 'DecompressionStream', 'WebAssembly', 'SharedArrayBuffer', 'FinalizationRegistry'],
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'target', 'ios', 'android', 'test-results', 'playwright-report']),
  globalIgnores(['src/trace/messages.ts'], 'generated'),
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrict('src'),
  restrict('src/state', screenLibraries, layersAbove('ui')),
  restrict('src/domain', screenLibraries, layersAbove('ui', 'state', 'services')),
  restrict('src/trace', screenLibraries, layersAbove('ui', 'state', 'services', 'domain')),
  {
    files: ['src/**', 'phone/**', 'modules/trace-engine/src/**'],
    rules: {
      'no-restricted-globals': ['error', ...missingOnPhones.map((name) => ({ name, message: 'Hermes has none.' }))],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes has none.',
        })),
        { property: 'throwIfAborted', message: "React Native's AbortSignal has none." },
        { object: 'signal', property: 'reason', message: "React Native's AbortSignal has none." },
        { object: 'AbortSignal', property: 'abort', message: "React Native's AbortSignal has none." },
      ],
    },
  },
  { files: ['src/**/*.tsx'], ...i18next.configs['flat/recommended'] },
  {
    files: ['src/ui/**'],
    ignores: ['src/ui/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from the theme.' },
      ],
    },
  },
]);
