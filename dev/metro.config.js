const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const { handlePrintRequest } = require('./node/printMiddleware');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');
config.server.enhanceMiddleware = (middleware) => (request, response, next) =>
  handlePrintRequest(request, response, () => middleware(request, response, next));

module.exports = config;
