import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const SHARED_FILES = ['LockScreenAttributes.swift', 'Core/LockScreenContent.swift'];

/** Copies the Live Activity's types from the module to the widget target, which cannot link the module's pod. */
const withWidgetSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      for (const file of SHARED_FILES) {
        await cp(
          path.join(projectRoot, 'modules/lock-screen/ios', file),
          path.join(projectRoot, 'targets/lock-screen/Generated', path.basename(file)),
        );
      }
      return mod;
    },
  ]);

export default withWidgetSources;
