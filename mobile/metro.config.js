const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

// core/ is shared with the server and lies outside this workspace.
config.watchFolders.push(path.resolve(__dirname, '../core'));

module.exports = withNativeWind(config, { input: './src/styles/global.css', inlineRem: 16 });
