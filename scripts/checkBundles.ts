// Usage: tsx scripts/checkBundles.ts EXPORT_DIRECTORY
// Fails if a bundle of `expo export --source-maps --no-bytecode` contains a file of dev/ or test/.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

const ENTRY_POINTS = {
  android: '/src/index.tsx',
  ios: '/src/index.tsx',
  web: '/src/index.web.tsx',
};
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Returns paths relative to the project root. Throws if a bundle has no source map. */
function readBundledSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => !fileName.endsWith('.map'))
    .map((bundleName) => readFileSync(path.join(bundleDirectory, `${bundleName}.map`), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

function findProblems(sources: string[], entryPoint: string): string[] {
  // Without this, a change in the format of the paths would make every bundle pass.
  if (!sources.includes(entryPoint)) return [`source maps do not list ${entryPoint}`];

  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `bundle contains ${source}`);
}

const exportDirectory = process.argv[2];
if (exportDirectory === undefined) throw new Error('Missing argument EXPORT_DIRECTORY.');

for (const [platform, entryPoint] of Object.entries(ENTRY_POINTS)) {
  const sources = readBundledSources(path.join(exportDirectory, '_expo/static/js', platform));
  const problems = findProblems(sources, entryPoint);

  console.log(`${platform}: checked ${sources.length} sources`);
  for (const problem of problems) console.error(`${platform}: ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
