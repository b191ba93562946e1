// The entry point of `npm run collector`.
import * as z from 'zod';

import { createCollector } from './server';

const environment = z.object({
  DATABASE_URL: z.string("Set it to PostgreSQL's address, such as postgres://localhost/usage").min(1),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(60),
  TRUST_PROXY: z.string().optional(),
});

async function serve(): Promise<void> {
  const { data: settings, error } = environment.safeParse(process.env);
  if (error) throw new Error(z.prettifyError(error));
  const server = await createCollector({
    databaseUrl: settings.DATABASE_URL,
    requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    trustProxy: settings.TRUST_PROXY,
    onDatabaseError: (cause) => console.error(`PostgreSQL: ${cause}`),
  });
  const address = await server.listen({ host: settings.HOST, port: settings.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  console.log(`Collecting at ${address}/counts`);
}

serve().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
