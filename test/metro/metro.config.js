const config = require('../../app/metro.config');

module.exports = {
  ...config,
  transformerPath: require.resolve('./transformOnce'),
  // A real build takes nothing from the cache that this one fills.
  cacheVersion: `${config.cacheVersion}-check`,
};
