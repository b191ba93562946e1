// Real sessions, with the values that GTKWave shows at their cursor. They are kept beside the repository.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { expect, test } from 'vitest';

import { startTestApp } from '../support/app';
import { captioned } from './fixture';

const cases = join(__dirname, '../../../shared/gtkw');
const answers = existsSync(cases)
  ? readdirSync(cases, { recursive: true }).filter((name) => name.endsWith('.rows.tsv'))
  : [];

/** GTKWave pads digits and does not group them, prints X digit by digit, and gives reals 16 digits. */
function plain(value) {
  if (/^-?\d+\.\d+$/.test(value)) return Number(value).toPrecision(15);
  const digits = value.toLowerCase().replaceAll('_', '');
  if (!/^[\da-fxzu]+$/.test(digits)) return value;
  return /[xu]/.test(digits) ? 'x' : digits.includes('z') ? 'z' : digits.replace(/^0+(?=.)/, '');
}

if (!existsSync(cases)) test.skip("values at the cursor equal GTKWave's: there is no ../shared folder");

test.each(answers)("values at the cursor equal GTKWave's: %s", async (answer) => {
  const folder = join(cases, dirname(answer));
  const session = basename(answer).replace('.rows.tsv', '.gtkw');
  const text = readFileSync(join(folder, session), 'utf8');
  const names = readdirSync(folder).filter(
    (name) => name === session || text.includes(name) || /\.(vcd|fst|ghw)$/.test(name),
  );
  const started = await startTestApp();
  await started.receive(Object.fromEntries(names.map((name) => [name, readFileSync(join(folder, name))])));

  const [, ...lines] = readFileSync(join(cases, answer), 'utf8').split('\n').filter(Boolean);
  const wanted = lines.map((line) => line.split('\t')).filter(([, flags]) => !(BigInt(`0x${flags}`) & 0x20200n));
  const shown = (await captioned(started)).filter(({ row }) => row.kind === 'signal');
  expect(shown).toHaveLength(wanted.length);
  wanted.forEach(([label, , value], index) => {
    // GTKWave gives no value inside a closed group.
    if (value && shown[index].row.caveat !== 'timeShift') expect(plain(shown[index].value), label).toBe(plain(value));
  });
});
