const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const ROOT = path.resolve(__dirname, '../..');

/** Metro's settings for the phone app or the desktop app, by the folder of its entry. */
module.exports = function metroConfig(project) {
  const config = getDefaultConfig(project);
  // The browser's SQLite is a WebAssembly file.
  config.resolver.assetExts.push('wasm');
  // The desktop app takes its packages and most of its code from the folder above it.
  config.watchFolders = [ROOT];
  // The database's name is written into the code as it is compiled, and the cache would not notice it change.
  config.cacheVersion = process.env.EXPO_PUBLIC_DATABASE ?? config.cacheVersion;
  return config;
};
