import { noop, range } from 'es-toolkit';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { describe, expect, onTestFinished, test } from 'vitest';

import { createScratchSchema } from '../../collector/scratchSchema';
import { startCollector } from '../support/collector';

const spi = (sequence, changes) => ({
  installId: 'a1b2'.repeat(8),
  event: 'decoder_added',
  protocol: 'spi',
  appVersion: '1.1',
  sequence,
  ...changes,
});

async function post(endpoint, batch, headers) {
  const body = typeof batch === 'string' ? batch : JSON.stringify(batch);
  const request = { method: 'POST', body, headers: { 'Content-Type': 'application/json', ...headers } };
  return (await fetch(endpoint, request)).status;
}

async function collector(options) {
  const { endpoint, query, stop } = await startCollector(options);
  onTestFinished(stop);
  const totals = () => query('SELECT event, detail, events::int, installs::int FROM daily_totals ORDER BY 1, 2');
  return { query, totals, send: (...request) => post(endpoint, ...request) };
}

/** A way to the database that can be cut. It starts cut. */
function breakableLink() {
  const sockets = [];
  let up = false;
  return {
    async reach(address) {
      const url = new URL(address);
      const database = { host: url.hostname, port: url.port || 5432 };
      const relay = createServer((socket) => {
        sockets.push(socket);
        if (up) pipeline(socket, connect(database), socket, noop);
        else socket.destroy();
      });
      await once(relay.listen(0, '127.0.0.1'), 'listening');
      onTestFinished(() => void relay.close());
      url.host = `127.0.0.1:${relay.address().port}`;
      return url.href;
    },
    setUp(value) {
      up = value;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
  };
}

const entryPoint = ['--import', 'tsx', 'collector/index.ts'];

test('the collector says that it needs DATABASE_URL', () => {
  const { status, stderr } = spawnSync(process.execPath, entryPoint, { env: {}, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toContain('DATABASE_URL');
});

describe.skipIf(!process.env.DATABASE_URL)('on PostgreSQL, the collector', () => {
  test('starts from its environment, and stops cleanly', async () => {
    const { url, query, drop } = await createScratchSchema(process.env.DATABASE_URL);
    const child = spawn(process.execPath, entryPoint, { env: { DATABASE_URL: url, PORT: '0' } });
    onTestFinished(drop);
    onTestFinished(() => void child.kill());
    const [endpoint] = String(await once(child.stdout, 'data')).match(/http\S+/);
    expect(await post(endpoint, [spi(0)])).toBe(204);
    child.kill();
    expect(await once(child, 'exit')).toEqual([0, null]);
    expect(await query('SELECT * FROM usage_events')).toHaveLength(1);
  });

  test('counts a resent batch once, also when it has gained and lost events', async () => {
    const { send, totals } = await collector();
    const batches = [range(0, 3), range(0, 3), range(0, 500), range(100, 600).reverse()];
    const statuses = await Promise.all(batches.map((sequences) => send(sequences.map((at) => spi(at)))));
    expect(statuses).toEqual([204, 204, 204, 204]);
    await send([spi(0, { installId: 'f'.repeat(32) }), spi(600, { event: 'sample_opened', protocol: undefined })]);
    expect(await totals()).toEqual([
      { event: 'decoder_added', detail: 'spi', events: 601, installs: 2 },
      { event: 'sample_opened', detail: null, events: 1, installs: 1 },
    ]);
  });

  test('refuses a whole batch that holds anything unknown, or is too large', async () => {
    const { send, totals } = await collector();
    const faults = [
      { event: 'file_named' },
      { protocol: 'top.secret' },
      { protocol: undefined },
      { fileName: 'secret.vcd' },
      { format: 'vcd' },
      { installId: 'someone' },
      { appVersion: '1.1 secret' },
      { sequence: -1 },
      { sequence: 2 ** 31 },
    ];
    const bodies = ['{', 'null', spi(0), range(501).map((at) => spi(at))];
    for (const body of [...bodies, ...faults.map((fault) => [spi(0), spi(1, fault)])]) {
      expect(await send(body), JSON.stringify(body).slice(0, 300)).toBe(400);
    }
    expect(await send(' '.repeat(140_000))).toBe(413);
    expect(await totals()).toEqual([]);
  });

  test('limits the rate, whatever address a sender claims', async () => {
    const { send } = await collector({ requestsPerMinute: 1 });
    expect(await send([spi(0)], { 'X-Forwarded-For': '127.0.0.2' })).toBe(204);
    expect(await send([spi(1)], { 'X-Forwarded-For': '127.0.0.3' })).toBe(429);
  });

  test('tells senders apart behind a trusted proxy, and keeps no address or time of day', async () => {
    const { send, query } = await collector({ requestsPerMinute: 1, trustProxy: '127.0.0.1' });
    expect(await send([spi(0)], { 'X-Forwarded-For': '127.0.0.2' })).toBe(204);
    expect(await send([spi(1)], { 'X-Forwarded-For': '127.0.0.3' })).toBe(204);
    const [{ row }] = await query('SELECT usage_events::text AS row FROM usage_events WHERE sequence = 0');
    expect(row).toMatch(/^\([a1b2-]{36},0,\d{4}-\d\d-\d\d,decoder_added,spi,1\.1\)$/);
  });

  test('answers 503 while the database is down, at its start too, and recovers', async () => {
    const { reach, setUp } = breakableLink();
    const { send, totals } = await collector({ reach });
    for (const sequence of [0, 1]) {
      expect(await send([spi(sequence)])).toBe(503);
      setUp(true);
      expect(await send([spi(sequence)])).toBe(204);
      setUp(false);
    }
    expect(await totals()).toMatchObject([{ events: 2 }]);
  });
});
