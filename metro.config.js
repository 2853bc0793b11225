const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.sourceExts.push('sql');
config.resolver.assetExts.push('wasm');

// NativeWind copies this path into Metro's cache key. Made relative, it lets checkouts share a cache.
config.transformerPath = path.relative(
  path.join(__dirname, 'node_modules'),
  config.transformerPath,
);

// NativeWind's default rem is 14 on phones; 16 keeps phones and browsers the same size.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
