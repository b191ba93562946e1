import { createWebServices } from './services';
import { start } from './start';

void start(createWebServices);
