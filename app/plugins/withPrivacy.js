const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins');

const NETWORK = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];
const HANDOFF_SCHEMES = ['tel', 'sms', 'mailto'];

const withAndroidSources = (config, write) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await write(join(mod.modRequest.platformProjectRoot, 'app/src'));
      return mod;
    },
  ]);

/** No build may use the network, but for the debug ones, which load their code from Metro. */
const withoutNetwork = (config) =>
  withAndroidSources(AndroidConfig.Permissions.withBlockedPermissions(config, NETWORK), async (sources) => {
    for (const variant of ['debug', 'debugOptimized']) {
      const file = join(sources, variant, 'AndroidManifest.xml');
      const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
      const others = (manifest['uses-permission'] ?? []).filter(
        ({ $ }) => !NETWORK.includes($['android:name']),
      );
      const allowed = NETWORK.map((name) => ({ $: { 'android:name': name, 'tools:node': 'replace' } }));
      manifest['uses-permission'] = [...others, ...allowed];
      await AndroidConfig.Manifest.writeAndroidManifestAsync(file, { manifest });
    }
  });

const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, turning backup off does not stop a transfer from phone to phone. These rules do. */
const withoutAndroidBackup = (config) =>
  withAndroidManifest(
    withAndroidSources(config, (sources) => {
      mkdirSync(join(sources, 'main/res/xml'), { recursive: true });
      writeFileSync(join(sources, 'main/res/xml/no_extraction.xml'), EXTRACTION_RULES);
    }),
    (mod) => {
      Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
        'android:allowBackup': 'false',
        'android:dataExtractionRules': '@xml/no_extraction',
      });
      return mod;
    },
  );

const LAUNCHED = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUDE_DATABASES = `    // Keeps the journals out of iCloud and computer backups.
    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("databases", isDirectory: true)
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(backupValues)

`;

/** Expo has no call for this, so the app makes it as it launches. */
const withoutIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes(LAUNCHED))
      throw new Error('withPrivacy found no launch method in AppDelegate.swift');
    if (!contents.includes(EXCLUDE_DATABASES)) {
      mod.modResults.contents = contents.replace(LAUNCHED, EXCLUDE_DATABASES + LAUNCHED);
    }
    return mod;
  });

/** Without these, the system says that no app can call, text or mail. They replace the template's, for the web. */
const withAndroidHandoffs = (config) =>
  withAndroidManifest(config, (mod) => {
    const intent = HANDOFF_SCHEMES.map((scheme) => ({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': scheme } }],
    }));
    mod.modResults.manifest.queries = [{ intent }];
    return mod;
  });

const withIosHandoffs = (config) =>
  withInfoPlist(config, (mod) => {
    const schemes = [...(mod.modResults.LSApplicationQueriesSchemes ?? []), ...HANDOFF_SCHEMES];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set(schemes)];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    withoutNetwork,
    withoutAndroidBackup,
    withoutIosBackup,
    withAndroidHandoffs,
    withIosHandoffs,
  ]);
