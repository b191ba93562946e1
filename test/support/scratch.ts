import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

// The space stands for the one in iOS's "Application Support".
const parent = mkdtempSync(join(tmpdir(), 'waveform viewer-'));
afterAll(() => rmSync(parent, { recursive: true }));

/** An empty folder that lasts until the test file ends. */
export const scratchFolder = () => mkdtempSync(join(parent, 'scratch-'));
