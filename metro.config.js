const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// server/src/domain is bundled with the app's own copy of dayjs.
config.resolver.blockList = [config.resolver.blockList, /[/\\]server[/\\]node_modules[/\\]/].flat();

module.exports = config;
