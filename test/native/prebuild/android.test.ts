import { existsSync, readFileSync } from 'node:fs';

import { XML } from 'expo/config-plugins';

import { resolveModule } from './resolveModule';

const APP_SOURCES = 'android/app/src';
const MODULE_SOURCES = 'modules/lock-screen/android/src/main';

const readXml = (path) => XML.parseXMLAsync(readFileSync(path, 'utf8'));
const readManifest = async (directory) => (await readXml(`${directory}/AndroidManifest.xml`)).manifest;
const getName = (element) => element.$['android:name'];
const hasClass = (className) => existsSync(`${MODULE_SOURCES}/java/${className.replaceAll('.', '/')}.kt`);

/** Maps each permission to whether `buildType` keeps it. A removal also applies to every library's manifest. */
async function mergePermissions(buildType) {
  const manifests = await Promise.all(
    [MODULE_SOURCES, `${APP_SOURCES}/main`, `${APP_SOURCES}/${buildType}`].map(readManifest),
  );
  return Object.fromEntries(
    manifests
      .flatMap((manifest) => manifest['uses-permission'])
      .map((element) => [
        getName(element).replace(/^android\.permission\./, ''),
        element.$['tools:node'] !== 'remove',
      ]),
  );
}

test('a release build has no network, push, microphone, storage or overlay permission', async () => {
  expect(await mergePermissions('release')).toEqual({
    CAMERA: true,
    MODIFY_AUDIO_SETTINGS: true,
    POST_NOTIFICATIONS: true,
    POST_PROMOTED_NOTIFICATIONS: true,
    RECEIVE_BOOT_COMPLETED: true,
    SCHEDULE_EXACT_ALARM: true,
    USE_EXACT_ALARM: true,
    VIBRATE: true,
    INTERNET: false,
    READ_EXTERNAL_STORAGE: false,
    RECORD_AUDIO: false,
    SYSTEM_ALERT_WINDOW: false,
    WRITE_EXTERNAL_STORAGE: false,
    'com.google.android.c2dm.permission.RECEIVE': false,
  });
});

test('a debug build can reach Metro', async () => {
  expect((await mergePermissions('debug')).INTERNET).toBe(true);
});

test('data is excluded from cloud backup and device transfer', async () => {
  const [application] = (await readManifest(`${APP_SOURCES}/main`)).application;
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const rules = await readXml(`${APP_SOURCES}/main/res/xml/data_extraction_rules.xml`);
  for (const section of ['cloud-backup', 'device-transfer']) {
    const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  }
});

test('the app declares no service and has no Firebase configuration', async () => {
  expect((await readManifest(`${APP_SOURCES}/main`)).application[0].service).toBeUndefined();
  expect(existsSync('android/app/google-services.json')).toBe(false);
});

test('autolinking finds the module', () => {
  const [{ classifier }] = resolveModule('android', 'lock-screen').projects[0].modules;
  expect(classifier).toBe('app.meniscus.lockscreen.LockScreenModule');
  expect(hasClass(classifier)).toBe(true);
});

test('a private receiver restores the notification after a reboot', async () => {
  const [receiver] = (await readManifest(MODULE_SOURCES)).application[0].receiver;
  expect(hasClass(`app.meniscus.lockscreen${getName(receiver)}`)).toBe(true);
  expect(receiver.$['android:exported']).toBe('false');
  expect(receiver['intent-filter'][0].action.map(getName)).toContain('android.intent.action.BOOT_COMPLETED');
});

test("the shortcut targets the module's activity and uses its resources", async () => {
  const [mainActivity] = (await readManifest(`${APP_SOURCES}/main`)).application[0].activity;
  expect(mainActivity['meta-data']).toEqual([
    { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
  ]);

  const [activity] = (await readManifest(MODULE_SOURCES)).application[0].activity;
  const className = `app.meniscus.lockscreen${getName(activity)}`;
  const [shortcut] = (await readXml(`${APP_SOURCES}/main/res/xml/shortcuts.xml`)).shortcuts.shortcut;
  expect(hasClass(className)).toBe(true);
  expect(shortcut.intent[0].$).toMatchObject({
    'android:targetPackage': 'app.meniscus.bench',
    'android:targetClass': className,
  });

  const { resources } = await readXml(`${MODULE_SOURCES}/res/values/strings.xml`);
  expect(resources.string.map(({ $ }) => `@string/${$.name}`)).toContain(
    shortcut.$['android:shortcutShortLabel'],
  );
  expect(resources['string-array'].map(({ $ }) => `@array/${$.name}`)).toContain(
    shortcut['capability-binding'][0]['parameter-binding'][0].$['android:value'],
  );
});

test('the timer sound, and the icon and colour that the module looks up, are bundled', () => {
  expect(existsSync(`${APP_SOURCES}/main/res/raw/timer_done.wav`)).toBe(true);
  expect(existsSync(`${APP_SOURCES}/main/res/drawable-xxhdpi/notification_icon.png`)).toBe(true);
  expect(readFileSync(`${APP_SOURCES}/main/res/values/colors.xml`, 'utf8')).toContain(
    '"notification_icon_color"',
  );
});

test("AsyncStorage's capacity is 200 MB", () => {
  expect(readFileSync('android/gradle.properties', 'utf8')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
});
