const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Other tools write here while Metro reads the project.
const outputs = ['.cache', 'dist', 'test-results'].map((folder) => {
  const prefix = path.join(__dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
});
config.resolver.blockList = [config.resolver.blockList, outputs].flat();

module.exports = config;
