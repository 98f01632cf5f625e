import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 5_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const bundlePath = `dist/${readJson('dist/metadata.json').fileMetadata[platform].bundle}`;
  const { sources, sourcesContent } = readJson(`${bundlePath}.map`);

  test('is at most 5 MB', () => {
    expect(statSync(bundlePath).size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('has no source from an unshipped directory', () => {
    expect(sources).toContain('/app/App.tsx');
    expect(sources.filter((path) => /^\/(bench|desktop|dev|scripts|test)\//.test(path))).toEqual([]);
  });

  test('has the compiled Tailwind classes', () => {
    const stylesheetIndex = sources.findIndex((path) => path.endsWith(`css-interop/.cache/${platform}.js`));
    expect(sourcesContent[stylesheetIndex]).toContain('bg-background');
  });
});
