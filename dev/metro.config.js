const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');
const { withUniwindConfig } = require('uniwind/metro');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');

// Uniwind resolves `cssEntryFile` against the working directory, which is the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: './global.css' });
