import { execFileSync } from 'node:child_process';

import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { configPath, inlineRem, input } from '../../nativewind.config';

const css = execFileSync('npx', ['tailwindcss', '--input', input, '--config', configPath], {
  encoding: 'utf8',
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  stdio: 'pipe',
});

/** Makes `className` yield the styles that Metro compiles for a phone. They are reset before each test. */
export function registerNativeStyles() {
  setupAllComponents();
  registerCSS(css, { inlineRem });
}
