// Simulates the design twice with Verilator 5, and writes the two bundled traces beside this file.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** There are four trim registers. Writing a fifth is the fault. */
const trimWordsByFile = { 'failing.fst': 5, 'fixed.fst': 4 };

/** Where an FST's header holds the time of the run, which is all that differs from one run to the next. */
const dateField = { start: 202, end: 321 };

const design = join(__dirname, 'design');

function simulate(trimWords: number): Buffer {
  const folder = mkdtempSync(join(tmpdir(), 'waveform-sample-'));
  try {
    const options = ['--binary', '--trace-fst', '--timescale', '1ns/1ns', '--top-module', 'tb', '--Mdir', folder];
    execFileSync('verilator', [...options, `-GTRIM_WORDS=${trimWords}`, ...readdirSync(design)], { cwd: design });
    execFileSync(join(folder, 'Vtb'), { cwd: folder });
    return readFileSync(join(folder, 'dump.fst')).fill(0, dateField.start, dateField.end);
  } finally {
    rmSync(folder, { recursive: true });
  }
}

for (const [file, trimWords] of Object.entries(trimWordsByFile)) {
  writeFileSync(join(__dirname, file), simulate(trimWords));
}
