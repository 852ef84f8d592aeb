const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

const rootDirectory = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [rootDirectory];
config.resolver.blockList = [
	config.resolver.blockList,
	/\/(\.venv|screenshots|test-results)\//,
].flat();

module.exports = withNativeWind(config, {
	input: path.join(rootDirectory, 'global.css'),
	configPath: path.join(rootDirectory, 'tailwind.config.js'),
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
