const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const repositoryRoot = path.resolve(__dirname, '..');

const config = getDefaultConfig(__dirname);
config.watchFolders = [repositoryRoot];
// The server's virtual environment holds thousands of files that Metro would otherwise index.
config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|var)\//].flat();

module.exports = withNativeWind(config, {
  input: path.join(repositoryRoot, 'global.css'),
  configPath: path.join(repositoryRoot, 'tailwind.config.js'),
  disableTypeScriptGeneration: true,
  inlineRem: 16,
});
