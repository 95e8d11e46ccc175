import { execFileSync } from 'node:child_process';

function getCacheVersion(variables) {
  return execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    encoding: 'utf8',
    env: { ...process.env, ...variables },
  });
}

test("a changed build setting invalidates Metro's cache", () => {
  expect(getCacheVersion({ EXPO_PUBLIC_OPEN_METEO_KEY: 'first' })).not.toBe(
    getCacheVersion({ EXPO_PUBLIC_OPEN_METEO_KEY: 'second' }),
  );
});
