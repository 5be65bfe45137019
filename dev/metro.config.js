const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

// The root configuration cannot be reused: its project root selects the production entry.
const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// Uniwind resolves these paths from the working directory, which is the repository root.
module.exports = withUniwindConfig(config, {
  cssEntryFile: './global.css',
  dtsFile: './src/uniwind-types.d.ts',
});
