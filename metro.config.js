const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The server's virtual environment holds thousands of files that Metro would otherwise index.
config.resolver.blockList = [config.resolver.blockList, /\/server\/(\.venv|var)\//].flat();

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
