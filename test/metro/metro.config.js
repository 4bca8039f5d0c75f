const config = require('../../app/metro.config');

module.exports = { ...config, transformerPath: require.resolve('./transformOnce') };
