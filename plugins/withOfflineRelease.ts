import type { ConfigPlugin } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/** Removes the permissions that only a debug build needs. `blockedPermissions` would cut that build off from Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withAndroidFile(config, { filePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST });

export default withOfflineRelease;
