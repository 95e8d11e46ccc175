import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { addRegionPreload } from './addRegionPreload';
import { addServiceWorker } from './addServiceWorker';

const { values: options } = parseArgs({
  options: { 'output-directory': { type: 'string', default: 'dist/web' } },
});
const outputDirectory = options['output-directory'];

execFileSync(
  process.execPath,
  ['scripts/expo.cjs', 'export', '--platform', 'web', '--output-dir', outputDirectory],
  { stdio: 'inherit' },
);
addRegionPreload(outputDirectory);
void addServiceWorker(outputDirectory);
