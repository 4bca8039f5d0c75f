const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Other tools write here while Metro reads the project.
const outputs = ['.cache', 'dist', '../.cache', '../dist', '../test-results'].map((folder) => {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
});
config.resolver.blockList = [config.resolver.blockList, outputs].flat();

// WatermelonDB loads all of RxJS, unless the bundler picks its other shim, which names the few parts that it uses.
const withLessRxjs = (name) =>
  name.replace(/__wmelonRxShim$/, '$&ESM2015').replace('rxjs/dist/esm5/', 'rxjs/');

config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, withLessRxjs(name), platform);

config.resolver.sourceExts.push('po');
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');

module.exports = config;
