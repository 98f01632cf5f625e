import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { APP_VERSION } from './lib/appVersion';
import { colors } from './lib/theme';

const APPLICATION_ID = 'app.meniscus.bench';
/** The camera and audio libraries link microphone APIs, for which the App Store requires a usage description. */
const MICROPHONE_USAGE = 'Meniscus never records sound and does not need the microphone.';

export default {
  name: 'Meniscus',
  slug: 'meniscus',
  scheme: 'meniscus',
  version: APP_VERSION,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    // Buttons in a Live Activity need iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { NSSupportsLiveActivities: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.background,
    },
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 260, backgroundColor: colors.background },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Meniscus uses the camera only to scan protocol codes from your desktop.',
        microphonePermission: MICROPHONE_USAGE,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: MICROPHONE_USAGE, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    './plugins/withoutPushEntitlement.ts',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: colors.primary, sounds: ['./assets/timer_done.wav'] },
    ],
    './plugins/withSourceMap.ts',
    '@bacons/apple-targets',
    './plugins/withWidgetSources.ts',
    ['./plugins/withNextStepShortcut.ts', { applicationId: APPLICATION_ID }],
    './plugins/withOfflineRelease.ts',
    './plugins/withoutDataExtraction.ts',
    './plugins/withStorageCapacity.ts',
  ],
} satisfies ExpoConfig;
