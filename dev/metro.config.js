const { getDefaultConfig } = require('expo/metro-config');
const releaseConfig = require('../metro.config');
const { serveBasemap } = require('./basemapMiddleware');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = releaseConfig.resolver.assetExts;
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.server.enhanceMiddleware = serveBundle => (request, response, next) =>
  serveBasemap(request, response, () => serveBundle(request, response, next));

module.exports = config;
