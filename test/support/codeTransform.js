const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { extname, join } = require('node:path');
const babelJest = require('babel-jest');
const esbuild = require('esbuild');

// Flow's types, calls to Jest that must move above the imports, and code with worklets in it.
const NEEDS_BABEL = /@flow|\bjest\.(mock|unmock)\(|['"]react-native-reanimated['"]/;

const LOADERS = { '.ts': 'ts', '.tsx': 'tsx' };

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const SETTINGS = ['package-lock.json', 'babel.config.js', 'app/babel.config.js', 'lingui.config.js'];
const TOOLS = hash(
  readFileSync(module.filename),
  ...SETTINGS.map((file) => readFileSync(join(__dirname, '../..', file))),
);

/** Gives nothing for syntax that only Babel reads. */
function withEsbuild(source, file, platform) {
  try {
    const { code } = esbuild.transformSync(source, {
      loader: LOADERS[extname(file)] ?? 'jsx',
      format: 'cjs',
      jsx: 'automatic',
      supported: { 'dynamic-import': false },
      define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
      // As under Babel, a field that is only declared does not overwrite what a constructor has set.
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
    return { code };
  } catch {
    return undefined;
  }
}

/** Jest keeps a cache for each project. This one lies behind those, so that projects share what Babel has compiled. */
function shared(cacheDirectory, key, compile) {
  const folder = join(cacheDirectory, 'babel');
  const file = join(folder, key);
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  const { code, map } = compile();
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${file}.${process.pid}`, JSON.stringify({ code, map }));
  renameSync(`${file}.${process.pid}`, file);
  return { code, map };
}

/** The project's own code goes through the app's Babel. Packages go through esbuild, which is many times faster. */
exports.createTransformer = ({ caller }) => {
  const babel = babelJest.createTransformer({ caller });

  function getCacheKey(source, file, { instrument }) {
    // Outside a release build, iOS and Android differ only in code that reads this variable.
    const platform = source.includes('EXPO_OS') ? caller.platform : undefined;
    return hash(TOOLS, JSON.stringify({ ...caller, platform }), instrument, file, source);
  }

  return {
    canInstrument: true,
    getCacheKey,
    process(source, file, options) {
      const isPlainPackage = file.includes('node_modules') && !NEEDS_BABEL.test(source);
      return (
        (isPlainPackage && withEsbuild(source, file, caller.platform)) ||
        shared(options.config.cacheDirectory, getCacheKey(source, file, options), () =>
          babel.process(source, file, options),
        )
      );
    },
  };
};
