import { createWebServices } from './services';
import { start } from './start';

// The site is stored for offline use once the app is up, so that the two do not compete for the network.
void start(createWebServices).then(() => navigator.serviceWorker?.register('offline.js'));
