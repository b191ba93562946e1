import { readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate as settle } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { acceptDeliveries } from '../../phone/deliveries';
import { drainQueues, takeShared } from '../../phone/incoming';
import { tempFolder } from '../support/engine';
import { expoFiles } from '../support/expoFiles';

let inbox, cache, accept;

const copyIn = async (uri, path, job) => {
  job?.signal.throwIfAborted();
  return { path, text: readFileSync(new URL(uri), 'utf8') };
};
const launch = () => acceptDeliveries(expoFiles(cache), copyIn);
const shelved = () => readdirSync(join(cache, 'incoming'));
const uriOf = (name) => pathToFileURL(join(inbox, name)).href;

function arrive(name) {
  writeFileSync(join(inbox, name), `text of ${name}`);
  return uriOf(name);
}

beforeEach(() => {
  [inbox, cache] = [tempFolder(), tempFolder()];
  accept = launch();
});

describe('a delivery', () => {
  const deliver = (isCopy) => accept({ uri: arrive('run.vcd'), name: 'run.vcd', isCopy });

  test('of an original leaves it where it is', async () => {
    expect(await deliver(false).copyTo('a/trace')).toEqual({ path: 'a/trace', text: 'text of run.vcd' });
    launch();
    expect(readdirSync(inbox)).toEqual(['run.vcd']);
  });

  test('of a copy leaves the Inbox at once, and the device after its import', async () => {
    const file = deliver(true);
    expect(readdirSync(inbox)).toEqual([]);
    expect(await file.copyTo('a/trace')).toEqual({ path: 'a/trace', text: 'text of run.vcd' });
    expect(shelved()).toEqual([]);
  });

  test('of a copy is deleted when its import is cancelled', async () => {
    await expect(deliver(true).copyTo('a/trace', { signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(shelved()).toEqual([]);
  });

  test('that is never imported is deleted at the next launch', () => {
    deliver(true);
    deliver(true);
    expect(shelved()).toHaveLength(2);
    launch();
    expect(shelved()).toEqual([]);
  });
});

describe("the share extension's payloads", () => {
  function share(...payloads) {
    const sharing = {
      getSharedPayloads: () => payloads,
      clearSharedPayloads: vi.fn(() => rmSync(inbox, { recursive: true })),
    };
    const files = takeShared(sharing, expoFiles(cache), accept);
    expect(sharing.clearSharedPayloads).toHaveBeenCalledOnce();
    return files;
  }

  test('keep their names and outlive being cleared', async () => {
    const [file] = share({ shareType: 'file', value: arrive('波形 #2 100%.fst') });
    expect(file.name).toBe('波形 #2 100%.fst');
    expect(await file.copyTo('a/trace')).toMatchObject({ text: 'text of 波形 #2 100%.fst' });
  });

  test('are ignored when they are text or links, even to a file', () => {
    expect(share({ shareType: 'text', value: arrive('a.vcd') }, { shareType: 'url', value: uriOf('a.vcd') })).toEqual(
      [],
    );
  });

  test('fail one by one when the system has purged a file', async () => {
    const [purged, kept] = share(
      { shareType: 'file', value: uriOf('gone') },
      { shareType: 'file', value: arrive('b') },
    );
    await settle();
    await expect(purged.copyTo('a/trace')).rejects.toThrow('ENOENT');
    expect(await kept.copyTo('b/trace')).toMatchObject({ text: 'text of b' });
  });
});

describe('a listener for incoming files', () => {
  function queueOf(...waiting) {
    const watchers = new Set();
    return {
      take: async () => waiting.splice(0),
      watch(watcher) {
        watchers.add(watcher);
        return { remove: () => watchers.delete(watcher) };
      },
      add(file) {
        waiting.push(file);
        watchers.forEach((watcher) => watcher());
      },
    };
  }

  test('gets the files of a cold start and later ones, each once', async () => {
    const [opened, shared, listener] = [queueOf('first', 'second'), queueOf(), vi.fn()];
    drainQueues([opened, shared])(listener);
    shared.add('later');
    await settle();
    expect(listener.mock.calls).toEqual([[['first', 'second']], [['later']]]);
  });

  test('leaves to the next one the files that arrive after it has gone', async () => {
    const [queue, gone, next] = [queueOf(), vi.fn(), vi.fn()];
    const subscribe = drainQueues([queue]);
    subscribe(gone)();
    queue.add('between');
    subscribe(next);
    await settle();
    expect(gone).not.toHaveBeenCalled();
    expect(next).toHaveBeenCalledExactlyOnceWith(['between']);
  });
});
