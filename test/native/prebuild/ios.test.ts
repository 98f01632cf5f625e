import { readdirSync, readFileSync } from 'node:fs';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { stripColors } from '../../../lib/theme';
import { resolveModule } from './resolveModule';

const WIDGET_DIRECTORY = 'targets/lock-screen';

const readText = (path) => readFileSync(path, 'utf8');
const readPlist = (path) => plist.parse(readText(path));
const listBuildSettings = (target) =>
  target.props.buildConfigurationList.props.buildConfigurations.map(({ props }) => props.buildSettings);
const listPhaseFiles = (target, isa) =>
  target.props.buildPhases
    .filter(({ props }) => props.isa === isa)
    .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path));

const { targets } = XcodeProject.open('ios/Meniscus.xcodeproj/project.pbxproj').rootObject.props;
const [appTarget, widgetTarget] = targets;

test('the app embeds one widget extension, and both target iOS 17', () => {
  expect(targets.map(({ props }) => props.name)).toEqual(['Meniscus', 'MeniscusWidget']);
  expect(listPhaseFiles(appTarget, 'PBXCopyFilesBuildPhase')).toEqual(['MeniscusWidget.appex']);
  expect(readPlist(`${WIDGET_DIRECTORY}/Info.plist`).NSExtension).toEqual({
    NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
  });
  for (const settings of targets.flatMap(listBuildSettings)) {
    expect(Number(settings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(17);
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toMatch(/^app\.meniscus\.bench(\.widget)?$/);
  }
});

test("the app's build writes a source map", () => {
  for (const settings of listBuildSettings(appTarget)) {
    expect(settings.SOURCEMAP_FILE).toBe('$(DERIVED_FILE_DIR)/main.jsbundle.map');
  }
});

test('the intents are members of both targets', () => {
  const [group] = widgetTarget.props.fileSystemSynchronizedGroups;
  // An exception removes a file from the target that owns the group, and adds it to any other.
  const exceptions = group.props.exceptions.map(({ props }) => [
    props.target.props.name,
    props.membershipExceptions,
  ]);
  expect(group.props.path).toBe('lock-screen');
  expect(Object.fromEntries(exceptions)).toEqual({
    Meniscus: ['_shared/MoveStepIntent.swift', '_shared/NextStepShortcut.swift'],
    MeniscusWidget: ['Info.plist', 'expo-target.config.js'],
  });
});

test.each([
  ['LockScreenAttributes.swift', 'ios'],
  ['LockScreenContent.swift', 'ios/Core'],
])('the widget compiles the same %s as the module', (fileName, directory) => {
  expect(readText(`${WIDGET_DIRECTORY}/Generated/${fileName}`)).toBe(
    readText(`modules/lock-screen/${directory}/${fileName}`),
  );
});

test('the widget has an asset for every colour token that it uses', () => {
  const sourceTokens = readdirSync(WIDGET_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.swift'))
    .flatMap((fileName) => readText(`${WIDGET_DIRECTORY}/${fileName}`).match(/(?<=token: ")\w+/gi) ?? []);
  expect(sourceTokens).toContain('primary');
  expect(readdirSync(`${WIDGET_DIRECTORY}/Assets.xcassets`)).toEqual(
    expect.arrayContaining([...sourceTokens, ...stripColors].map((token) => `theme-${token}.colorset`)),
  );
});

test('autolinking finds the module under the name that the intents import', () => {
  expect(resolveModule('apple', 'lock-screen')).toMatchObject({
    swiftModuleNames: ['MeniscusLockScreen'],
    modules: [{ class: 'LockScreenModule' }],
  });
  for (const fileName of readdirSync(`${WIDGET_DIRECTORY}/_shared`))
    expect(readText(`${WIDGET_DIRECTORY}/_shared/${fileName}`)).toContain(
      'internal import MeniscusLockScreen',
    );
});

test('the only entitlement is for time-sensitive notifications', () => {
  expect(readPlist('ios/Meniscus/Meniscus.entitlements')).toEqual({
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  for (const settings of listBuildSettings(widgetTarget))
    expect(settings).not.toHaveProperty('CODE_SIGN_ENTITLEMENTS');
});

test('Info.plist enables Live Activities and scenes, and no background mode or backup', () => {
  const infoPlist = readPlist('ios/Meniscus/Info.plist');
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: 'Meniscus',
    NSCameraUsageDescription: expect.stringContaining('scan protocol codes'),
    NSMicrophoneUsageDescription: expect.stringContaining('never records'),
    NSSupportsLiveActivities: true,
  });
  expect(infoPlist).toHaveProperty('UIApplicationSceneManifest');
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  expect(infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
  expect(readPlist('ios/Meniscus/Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
});

test('the timer sound is bundled', () => {
  expect(listPhaseFiles(appTarget, 'PBXResourcesBuildPhase')).toContain('Meniscus/timer_done.wav');
});
