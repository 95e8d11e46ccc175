import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory';

function buildBundleFiles(bundlePath, sources) {
  return {
    [`_expo/static/js/${bundlePath}`]: '',
    [`_expo/static/js/${bundlePath}.map`]: JSON.stringify({ sources }),
  };
}

function createExport(overrides = {}) {
  return createTemporaryDirectory({
    ...buildBundleFiles('android/index.hbc', ['/src/index.tsx']),
    ...buildBundleFiles('ios/index.hbc', ['/src/index.tsx']),
    ...buildBundleFiles('web/index.js', ['/src/index.web.tsx']),
    ...overrides,
  });
}

function checkBundles(directory) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/checkBundles.ts', directory], {
    encoding: 'utf8',
  });
}

test('passes an export of production code', () => {
  expect(checkBundles(createExport()).status).toBe(0);
});

test("passes a package's own directory named dev", () => {
  const directory = createExport(buildBundleFiles('web/map.js', ['/node_modules/map/dev/log.js']));

  expect(checkBundles(directory).status).toBe(0);
});

test('fails on a file of dev/ in a phone bundle', () => {
  const directory = createExport(
    buildBundleFiles('ios/index.hbc', ['/src/index.tsx', '/dev/sampleWeather.ts']),
  );

  expect(checkBundles(directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('ios: bundle contains /dev/sampleWeather.ts'),
  });
});

test('fails on a file of test/ in a lazy chunk', () => {
  const directory = createExport(buildBundleFiles('web/lodging.js', ['/test/builders.ts']));

  expect(checkBundles(directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('web: bundle contains /test/builders.ts'),
  });
});

test('fails if the source maps do not list the entry point', () => {
  const directory = createExport(buildBundleFiles('android/index.hbc', ['/app/src/index.tsx']));

  expect(checkBundles(directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('android: source maps do not list /src/index.tsx'),
  });
});

test('fails if a bundle has no source map', () => {
  const directory = createExport({ '_expo/static/js/web/lodging.js': '' });

  expect(checkBundles(directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('lodging.js.map'),
  });
});

test('fails if a platform was not exported', () => {
  const directory = createExport();
  rmSync(path.join(directory, '_expo/static/js/ios'), { recursive: true });

  expect(checkBundles(directory)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('_expo/static/js/ios'),
  });
});
