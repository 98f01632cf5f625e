import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { colors } from './lib/theme';
import { version } from './package.json';

const APPLICATION_ID = 'app.meniscus.bench';

export default {
  name: 'Meniscus',
  slug: 'meniscus',
  scheme: 'meniscus',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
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
    './plugins/withStorageCapacity.ts',
  ],
} satisfies ExpoConfig;
