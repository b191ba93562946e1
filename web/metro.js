const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** The bundler's settings for a browser entry point. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('wasm', 'fst');
  config.watchFolders = [path.resolve(__dirname, '..')];
  // Cargo's output is large, and changes under the watcher.
  config.resolver.blockList = [config.resolver.blockList, /[\\/]target[\\/](debug|release|\w+-[\w-]+)\b/].flat();
  return config;
};
