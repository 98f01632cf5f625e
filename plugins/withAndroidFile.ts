import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** Writes `contents` to `filePath`, which is relative to android/app/src. */
export const withAndroidFile: ConfigPlugin<{ filePath: string; contents: string }> = (
  config,
  { filePath, contents },
) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const outputPath = path.join(mod.modRequest.platformProjectRoot, 'app/src', filePath);
      await mkdir(path.dirname(outputPath), { recursive: true });
      await writeFile(outputPath, contents);
      return mod;
    },
  ]);
