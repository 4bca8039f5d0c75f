const { transformerPath } = require('../../app/metro.config');

const worker = require(transformerPath);

// Babel writes the platform's name only into code that asks for it in one of these ways.
const ASKS_FOR_PLATFORM = /\bPlatform\b|EXPO_OS/;

const results = new Map();

/** Metro's transformer, but a file that is the same on iOS and Android is compiled once for both. */
function transform(config, root, file, source, options) {
  const compile = () => worker.transform(config, root, file, source, options);
  if (options.type === 'asset' || ASKS_FOR_PLATFORM.test(source.toString())) return compile();
  const key = JSON.stringify([file, source.toString(), { ...options, platform: undefined }]);
  if (!results.has(key)) results.set(key, compile());
  return results.get(key);
}

module.exports = { ...worker, transform };
