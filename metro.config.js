const { getDefaultConfig } = require('expo/metro-config');

const { writeMapPage } = require('./tools/mapPage');

writeMapPage();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm', 'walkarea');
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.cache[\\/]preview[\\/]/].flat();

module.exports = config;
