// The entry point of `npm run dev` and of the browser tests: the browser's services, with stand-ins handed in.
import { createWebServices } from '../../web/services';
import { start } from '../../web/start';
import { addShareSheet } from './shareSheet';

void start(async () => {
  const services = await createWebServices();
  addShareSheet();
  // Lets a test seed the database and look into the sandbox.
  Object.assign(globalThis, { services });
  return services;
});
