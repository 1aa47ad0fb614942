const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// App.tsx and src/ are outside this project root.
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads SQLite as a WebAssembly asset in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
