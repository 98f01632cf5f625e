import { execFileSync } from 'node:child_process';

/** Returns what autolinking resolves for the package `packageName` on `platform`. */
export function resolveModule(platform, packageName) {
  const output = execFileSync('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(output).modules.find((module) => module.packageName === packageName);
}
