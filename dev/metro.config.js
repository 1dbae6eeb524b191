const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const serveStatic = require('serve-static');

const serveLiteRtWasm = serveStatic(
  path.join(
    path.dirname(require.resolve('@litertjs/core/package.json')),
    'wasm',
  ),
);

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('tflite', 'wasm');
config.server.enhanceMiddleware = (serveBundle) => (request, response, next) =>
  serveLiteRtWasm(request, response, () =>
    serveBundle(request, response, next),
  );

module.exports = config;
