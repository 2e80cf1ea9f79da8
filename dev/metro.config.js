const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { handlePrintRequest } = require('./node/printMiddleware');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
// On the web Metro takes pdf-lib's ES modules, whose tslib loads only under this export condition.
config.resolver.unstable_conditionsByPlatform.web.push('module');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => middleware(request, response, next));

module.exports = config;
