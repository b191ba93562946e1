import { createScratchSchema } from '../../collector/scratchSchema';
import { createCollector } from '../../collector/server';

/** The real collector on loopback, in a schema of its own. `reach` can change the database's address. */
export async function startCollector({ reach = (url) => url, ...options } = {}) {
  const { url, query, drop } = await createScratchSchema(process.env.DATABASE_URL);
  const databaseUrl = await reach(url);
  const server = await createCollector({ databaseUrl, requestsPerMinute: 100, onDatabaseError() {}, ...options });
  const endpoint = `${await server.listen({ host: '127.0.0.1', port: 0 })}/counts`;
  return { endpoint, query, stop: () => server.close().then(drop) };
}
