// Writes notices.json: the licences of the npm packages, fonts and crates that the app is built from.
import { groupBy, keyBy, sortBy, uniq } from 'es-toolkit';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

interface Library {
  name: string;
  license: string;
  folder: string;
}

/** Expo and React Native depend on their own build tools, none of which ship. */
const buildTool =
  /^(@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|metro|metro-config|plist|local-build-cache-provider)|@react-native\/(codegen|community-cli-plugin|gradle-plugin|metro-config)|@babel\/(?!runtime).*|@types\/.*|babel-.*|expo-modules-autolinking|hermes-compiler|metro-source-map|tsx|typescript|yargs)$/;

const copyrightLine = /^\s*copyright (\(c\)|©|\d{4}).*$/gim;

/** Parts that are compiled into a package's binary, and that its licence file does not name. */
const embedded = {
  libraries: ['Skia', 'SQLite'],
  paragraphs: [
    'Skia holds software of The FreeType Project (www.freetype.org), and is based in part on the work of the Independent JPEG Group. It also holds HarfBuzz, ICU, libpng, libwebp, Wuffs and zlib, each under its own licence.',
    "SQLite is in the public domain. In a browser it runs through Roy T. Hashimoto's wa-sqlite, under the MIT licence.",
  ],
};

function output<Result>(command: string): Result {
  return JSON.parse(execSync(command, { encoding: 'utf8', maxBuffer: Infinity }));
}

function packages(): Library[] {
  type Node = { name: string; license: string; location: string; path: string; to: string[]; private?: boolean };
  const nodes = keyBy(
    output<Node[]>('npm query ":is(.prod, .workspace, [name^=workbox-]):not(.optional)"'),
    (node) => node.location,
  );
  // A build tool writes the last of these into the service worker.
  const reached = new Set(['', 'web', 'node_modules/workbox-precaching']);
  const libraries: Library[] = [];
  for (const location of reached) {
    const node = nodes[location];
    if (!node || buildTool.test(node.name)) continue;
    if (!node.private) libraries.push({ ...node, folder: node.path });
    for (const next of node.to) reached.add(next);
  }
  return libraries;
}

function crates(): Library[] {
  type Crate = { name: string; version: string; license: string | null; manifest_path: string };
  const tree = 'cargo tree --package trace-engine-ffi --edges normal,no-proc-macro --prefix none';
  const linked = execSync(
    `${tree} --target wasm32-unknown-unknown --target aarch64-apple-ios --target aarch64-linux-android`,
  ).toString();
  return output<{ packages: Crate[] }>('cargo metadata --format-version 1').packages.flatMap(
    ({ name, version, license, manifest_path }) =>
      license && linked.includes(`\n${name} v${version}`) ? [{ name, license, folder: dirname(manifest_path) }] : [],
  );
}

/** Most libraries differ only in their copyright lines, so those are set apart and each set of terms stands once. */
function noticesOf({ name, license, folder }: Library): { name: string; copyrights: string[]; terms: string[] }[] {
  const files = readdirSync(folder, { withFileTypes: true }).filter(
    (entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name),
  );
  const texts = files.length > 0 ? files.map((file) => readFileSync(join(folder, file.name), 'utf8')) : [license];
  const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();
  return texts.map((text) => ({
    name,
    copyrights: text.match(copyrightLine)?.map(tidy) ?? [],
    terms: text
      .replace(copyrightLine, '')
      .split(/\n\s*\n/)
      .map(tidy)
      .filter(Boolean),
  }));
}

const byTerms = groupBy(sortBy([...packages(), ...crates()], ['name']).flatMap(noticesOf), ({ terms }) =>
  terms.join(' '),
);
const notices = Object.values(byTerms).map((alike) => ({
  libraries: uniq(alike.map(({ name }) => name)),
  paragraphs: [uniq(alike.flatMap(({ copyrights }) => copyrights)).join('\n'), ...(alike[0]?.terms ?? [])].filter(
    Boolean,
  ),
}));
writeFileSync(join(__dirname, 'notices.json'), `${JSON.stringify([...notices, embedded], null, 1)}\n`);
