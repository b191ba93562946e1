import manifest from './package.json';
import type { UsageCollector } from './src/services';

export const collectorAt = (endpoint: string): UsageCollector => ({ endpoint, appVersion: manifest.version });

// Expo writes this variable's value into the bundle as it builds.
const endpoint = process.env.EXPO_PUBLIC_USAGE_ENDPOINT;

export const configuredCollector = endpoint ? collectorAt(endpoint) : undefined;
