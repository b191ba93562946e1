import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { fastify, type FastifyInstance } from 'fastify';
import { createHmac, randomBytes } from 'node:crypto';

import { batchSchema } from '../src/domain/usage/batch';
import { openStore } from './store';

export interface CollectorOptions {
  databaseUrl: string;
  /** From one address. */
  requestsPerMinute: number;
  /** The addresses whose X-Forwarded-For is believed. */
  trustProxy?: string;
  onDatabaseError(error: Error): void;
}

/** A full batch takes about half of this. */
const bodyLimit = 128 * 1024;

/** It starts without its database too, and answers 503 until that is up. */
export async function createCollector(options: CollectorOptions): Promise<FastifyInstance> {
  const { databaseUrl, requestsPerMinute, trustProxy, onDatabaseError } = options;
  const store = openStore(databaseUrl, onDatabaseError);
  await store.prepare().catch(onDatabaseError);

  // Fastify's log would hold each sender's address.
  const server = fastify({ logger: false, bodyLimit, trustProxy, requestTimeout: 30_000 });
  server.addHook('onClose', store.close);
  // The browser viewer can be served from anywhere, and sends no credentials.
  await server.register(cors, { origin: '*', methods: ['POST'] });

  // Even in memory, a sender is known only by a hash whose key ends with the process.
  const key = randomBytes(32);
  await server.register(rateLimit, {
    max: requestsPerMinute,
    timeWindow: 60_000,
    keyGenerator: ({ ip }) => createHmac('sha256', key).update(normalizeIP(ip)).digest('base64'),
  });

  server.post('/counts', async ({ body }, reply) => {
    const batch = batchSchema.safeParse(body);
    if (!batch.success) return reply.code(400).send({ message: 'This is not a batch of known usage counts.' });
    try {
      await store.add(batch.data);
      return reply.code(204).send();
    } catch (error) {
      onDatabaseError(error as Error);
      return reply.code(503).send({ message: 'The database is unavailable.' });
    }
  });
  return server;
}
