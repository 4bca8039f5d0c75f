import { execSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { satisfies } from 'semver';
import app from '../app/package.json';
import manifest from '../package.json';

const read = (file: string) => JSON.parse(readFileSync(`node_modules/${file}`, 'utf8'));
const names = Object.keys({ ...app.dependencies, ...manifest.devDependencies });

test('installing the package brings only its file server', () => {
  expect(Object.keys(manifest.dependencies)).toEqual(['sirv']);
});

test('the app and its launcher have one version', () => {
  expect(app.version).toBe(manifest.version);
});

test('every package that the Expo SDK has a version for is at that version', () => {
  const sdk = read('expo/bundledNativeModules.json');
  const covered = names.filter((name) => name in sdk);
  expect(covered).toEqual(expect.arrayContaining(['react-native', 'expo-sqlite']));
  expect(covered.filter((name) => !satisfies(read(`${name}/package.json`).version, sdk[name]))).toEqual([]);
});

test('the CanvasKit that the tests draw with is the one that Skia was built for', () => {
  const wanted = read('@shopify/react-native-skia/package.json').dependencies['canvaskit-wasm'];
  expect(satisfies(read('canvaskit-wasm/package.json').version, wanted)).toBe(true);
});

const hasPodspec = (folder) =>
  existsSync(folder) && readdirSync(folder).some((file) => file.endsWith('.podspec'));
const hasNativeHalf = {
  ios: (folder) => hasPodspec(folder) || hasPodspec(`${folder}/ios`),
  android: (folder) => existsSync(`${folder}/android/build.gradle`),
};

test.each(['ios', 'android'])("%s links every native package but WatermelonDB's", (platform) => {
  const ask = (command: string) =>
    JSON.parse(
      execSync(`npx expo-modules-autolinking ${command} --platform ${platform} --json`, {
        cwd: 'app',
      }).toString(),
    );
  const linked = [
    ...ask('resolve').modules.map((module) => module.packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ];
  const native = names.filter(
    (name) => name !== 'react-native' && hasNativeHalf[platform](`node_modules/${name}`),
  );
  expect(native).toContain('expo-sqlite');
  const isWatermelon = (name) => name.startsWith('@nozbe/');
  expect(native.filter((name) => !linked.includes(name) && !isWatermelon(name))).toEqual([]);
  expect(linked.filter(isWatermelon)).toEqual([]);
});
