const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2', 'tile');

module.exports = withNativeWind(config, { input: './src/theme/tailwind.css', inlineRem: 16 });
