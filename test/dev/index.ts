// The entry point of `npm run dev` and of the browser tests: the browser's services, with stand-ins handed in.
import { collectorAt } from '../../usage.config';
import { createWebServices } from '../../web/services';
import { start } from '../../web/start';
import { addShareSheet } from './shareSheet';

void start(async () => {
  // The development server answers at this path. A test can name a real collector instead.
  const usage = collectorAt(localStorage.getItem('STAND_IN-usage') ?? '/STAND_IN-usage');
  const services = { ...(await createWebServices()), usage };
  addShareSheet();
  // Lets a test seed the database and look into the sandbox.
  Object.assign(globalThis, { services });
  return services;
});
