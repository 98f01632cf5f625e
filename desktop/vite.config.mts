import path from 'node:path';

import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { viteSingleFile } from 'vite-plugin-singlefile';

export default defineConfig({
  plugins: [viteSingleFile()],
  resolve: { alias: { '@': path.dirname(import.meta.dirname) } },
  css: { postcss: { plugins: [tailwindcss(path.join(import.meta.dirname, 'tailwind.config.ts'))] } },
  build: { modulePreload: false, reportCompressedSize: false },
});
