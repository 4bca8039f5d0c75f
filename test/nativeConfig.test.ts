import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import { LANGUAGES } from '@/domain/languages';
import { palettes } from '@/ui/palettes';
import { version } from '../package.json';

const root = mkdtempSync(join(tmpdir(), 'prebuild-'));
const project = join(root, 'app');
const CORE = 'node_modules/expo-modules-core';
const PRESENTER = `${CORE}/ios/Utilities/Utilities.swift`;
const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const node = (cwd: string, script: string, command: string) =>
  execFileSync(process.execPath, [resolve('node_modules', script), ...command.split(' ')], {
    cwd,
    env,
  }).toString();

const manifestAt = async (folder: string) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, 'AndroidManifest.xml'))).manifest;

const appManifest = (variant = 'main') => manifestAt(join(project, 'android/app/src', variant));

function permissions(manifest: Awaited<ReturnType<typeof manifestAt>>, removed = false) {
  return [...(manifest['uses-permission'] ?? []), ...(manifest['uses-permission-sdk-23'] ?? [])]
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

/** The Android folders of the libraries that a build links. */
function linkedLibraries(): string[] {
  const ask = (command: string) =>
    JSON.parse(node('app', 'expo/bin/autolinking', `${command} --platform android --json`));
  const { modules } = ask('resolve');
  const { dependencies } = ask('react-native-config');
  return [
    ...modules.flatMap((module: any) => module.projects.map((part: any) => part.sourceDir)),
    ...Object.values(dependencies).map((library: any) => library.platforms.android.sourceDir),
    resolve('node_modules/react-native/ReactAndroid'),
  ];
}

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'permissionTexts.json', 'plugins', 'assets']) {
    cpSync(join('app', name), join(project, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(root, 'node_modules'), 'junction');
  // A copy to be mended, which leaves the installed package alone.
  for (const file of [`${CORE}/package.json`, PRESENTER]) cpSync(file, join(project, file));
  node(project, 'expo/bin/cli', 'prebuild --no-install');
});

afterAll(() => rmSync(root, { recursive: true }));

describe('Android', () => {
  test('a release build, with all that its libraries ask for, has no network and no microphone', async () => {
    const folders = linkedLibraries()
      .flatMap((library) => [join(library, 'src/main'), join(library, 'src/release')])
      .filter((folder) => existsSync(join(folder, 'AndroidManifest.xml')));
    const fromLibraries = (await Promise.all(folders.map(manifestAt))).flatMap((each) => permissions(each));
    expect(fromLibraries).toContain('INTERNET');

    const app = await appManifest();
    const asked = new Set([...permissions(app), ...fromLibraries]);
    expect([...asked].filter((name) => !permissions(app, true).includes(name)).sort()).toEqual([
      'CAMERA',
      // expo-screen-capture crashes without it from Android 14. It is granted unasked, and reads nothing.
      'DETECT_SCREEN_CAPTURE',
      // Up to Android 12 the picker and the camera need these two.
      'READ_EXTERNAL_STORAGE',
      'USE_BIOMETRIC',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    // Removed outright, so that no library fetched at build time can bring them back.
    expect(permissions(app, true)).toEqual(expect.arrayContaining(['INTERNET', 'RECORD_AUDIO']));
  });

  test('a debug build can reach Metro', async () => {
    expect(permissions(await appManifest('debug'))).toContain('INTERNET');
  });

  test('nothing is backed up, or carried to a new phone', async () => {
    expect((await appManifest()).application![0]!.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/no_extraction',
    });
    const rules = await XML.readXMLAsync({
      path: join(project, 'android/app/src/main/res/xml/no_extraction.xml'),
    });
    const domains = ['root', 'file', 'sharedpref'].map((domain) => ({ $: { domain, path: '.' } }));
    const nothing = [{ exclude: expect.arrayContaining(domains) }];
    expect(rules).toEqual({
      'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing },
    });
  });

  test('it may ask who can call, text and mail', async () => {
    const intents = (await appManifest()).queries.flatMap(({ intent }) => intent ?? []);
    expect(intents.map(({ data }) => data?.[0]?.$['android:scheme'])).toEqual(['tel', 'sms', 'mailto']);
  });

  test('a right-to-left language does not mirror it', () => {
    const strings = readFileSync(join(project, 'android/app/src/main/res/values/strings.xml'), 'utf8');
    expect(strings).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</);
  });

  test("the system's settings offer each of its languages", async () => {
    expect((await appManifest()).application![0]!.$['android:localeConfig']).toBe('@xml/locales_config');
    const offered = readFileSync(join(project, 'android/app/src/main/res/xml/locales_config.xml'), 'utf8');
    expect(offered.match(/(?<=android:name=")[^"]+/g)).toEqual(LANGUAGES);
  });

  test('it is called Diary, and its SQLite can encrypt', () => {
    const read = (file: string) => readFileSync(join(project, 'android', file), 'utf8');
    expect(read('app/src/main/res/values/strings.xml')).toContain('<string name="app_name">Diary</string>');
    expect(read('gradle.properties')).toContain('expo.sqlite.useSQLCipher=true');
  });
});

describe('iOS', () => {
  const read = (file: string) => readFileSync(join(project, 'ios', file), 'utf8');
  const info = () => plist.parse(read('Diary/Info.plist'));

  test('it explains the calendar, camera, photos and Face ID in neutral words, and asks for no microphone', () => {
    const reasons = Object.entries(info()).filter(([key]) => key.endsWith('UsageDescription'));
    expect(reasons.map(([key]) => key).sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      // The development client's, which its own build phase strips from a release.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(read('Diary/Info.plist')).not.toMatch(/dating|intima|sex|tracker|decoy/i);
  });

  test('it explains them in each of its languages', () => {
    expect(info().CFBundleLocalizations).toEqual(LANGUAGES);
    const reasons = Object.keys(info()).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));
    for (const language of LANGUAGES) {
      const lines = read(`Diary/Supporting/${language}.lproj/InfoPlist.strings`).split('\n');
      // Expo escapes nothing, so a straight quote in a text would break the file.
      const texts = Object.fromEntries(lines.map((line) => /^(\w+) = "([^"]+)";$/.exec(line)!.slice(1)));
      expect(Object.keys(texts).sort()).toEqual(reasons.sort());
      expect(reasons.filter((key) => texts[key] === info()[key])).toEqual(language === 'en' ? reasons : []);
      expect(read('Diary.xcodeproj/project.pbxproj')).toContain(`${language}.lproj/InfoPlist.strings`);
    }
  });

  test('it is called Diary, may ask who can call, text and mail, and shares no files', () => {
    expect(info().CFBundleDisplayName).toBe('Diary');
    expect(info().LSApplicationQueriesSchemes).toEqual(expect.arrayContaining(['tel', 'sms', 'mailto']));
    expect(info().UIFileSharingEnabled).toBeFalsy();
    expect(info().LSSupportsOpeningDocumentsInPlace).toBeFalsy();
  });

  test('it starts in a scene, as iOS 27 demands, and only there', () => {
    const { UIWindowSceneSessionRoleApplication } = info().UIApplicationSceneManifest.UISceneConfigurations;
    expect(UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
    const delegate = IOSConfig.Paths.getAppDelegate(project).contents;
    expect(delegate).toContain('ExpoReactNativeFactoryProvider');
    expect(delegate).not.toContain('startReactNative');
  });

  test("pickers are presented from the scene's window, by code that is compiled from the mended source", () => {
    const presenter = readFileSync(join(project, PRESENTER), 'utf8');
    expect(presenter).toContain('SceneGeometry.keyWindow()?.rootViewController');
    expect(presenter).not.toContain('UIApplication.shared.keyWindow');
    expect(readFileSync(`${CORE}/ios/Utilities/SceneGeometry.swift`, 'utf8')).toContain(
      'static func keyWindow(for view: UIView? = nil) -> UIWindow?',
    );
    expect(JSON.parse(read('Podfile.properties.json'))).toMatchObject({
      EXPO_USE_PRECOMPILED_MODULES: 'false',
    });
  });

  test('its databases are marked as not for backup, and its SQLite can encrypt', () => {
    expect(IOSConfig.Paths.getAppDelegate(project).contents).toMatch(
      /"databases"[^]*isExcludedFromBackup = true/,
    );
    expect(JSON.parse(read('Podfile.properties.json'))).toMatchObject({ 'expo.sqlite.useSQLCipher': 'true' });
  });
});

test("both systems get the app's identifier, version, icon and splash, in its own colours", () => {
  const read = (file: string) => readFileSync(join(project, file), 'utf8');
  const res = 'android/app/src/main/res';
  expect(read('android/app/build.gradle')).toContain("applicationId 'app.diary.journal'");
  expect(read('android/app/build.gradle')).toContain(`versionName "${version}"`);
  expect(read(`${res}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('monochrome');
  expect(read(`${res}/values/colors.xml`)).toContain(`"iconBackground">${palettes.light.accent}`);
  expect(read(`${res}/values/colors.xml`)).toContain(`"splashscreen_background">${palettes.light.ground}`);
  expect(read(`${res}/values-night/colors.xml`)).toContain(
    `"splashscreen_background">${palettes.dark.ground}`,
  );

  expect(read('ios/Diary.xcodeproj/project.pbxproj')).toContain('BUNDLE_IDENTIFIER = "app.diary.journal"');
  expect(read('ios/Diary/Info.plist')).toContain(`<string>${version}</string>`);
  expect(read('ios/Diary/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain('.png');
  expect(read('ios/Diary/SplashScreen.storyboard')).toContain('SplashScreenLogo');
});
