import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

import { withAndroidFile } from './withAndroidFile';

const METADATA_NAME = 'android.app.shortcuts';

/** `targetPackage` must be a literal, so this resource cannot live in the module with the strings that it uses. */
const buildShortcuts = (
  applicationId: string,
) => `<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <shortcut-fulfillment>
      <parameter android:name="feature" />
    </shortcut-fulfillment>
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}" android:targetClass="${applicationId}.MainActivity" />
  </capability>
  <shortcut android:shortcutId="next_step" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/next_step_label">
    <intent android:action="android.intent.action.VIEW" android:targetPackage="${applicationId}" android:targetClass="app.meniscus.lockscreen.NextStepActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/next_step_phrases" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;

/** Offers "Next step" to Android's launcher and assistant. */
const withNextStepShortcut: ConfigPlugin<{ applicationId: string }> = (config, { applicationId }) =>
  withAndroidManifest(
    withAndroidFile(config, {
      filePath: 'main/res/xml/shortcuts.xml',
      contents: buildShortcuts(applicationId),
    }),
    (mod) => {
      const activity: AndroidConfig.Manifest.ManifestActivity & {
        'meta-data'?: AndroidConfig.Manifest.ManifestMetaData[];
      } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
      activity['meta-data'] = [
        ...(activity['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== METADATA_NAME),
        { $: { 'android:name': METADATA_NAME, 'android:resource': '@xml/shortcuts' } },
      ];
      return mod;
    },
  );

export default withNextStepShortcut;
