import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_USER_DATA } from '../../src/domain/userData';

const SCRIPT_DIRECTORY = '_expo/static/js/web';

/** Lets the default region download while the app's script starts, instead of after it. */
export function addRegionPreload(outputDirectory: string): void {
  const { regionId } = DEFAULT_USER_DATA.settings;
  const fileNames = readdirSync(path.join(outputDirectory, SCRIPT_DIRECTORY));
  const chunkName = fileNames.find((name) => name.startsWith(`${regionId}-`));
  if (chunkName === undefined)
    throw new Error(`No chunk for region "${regionId}" in ${outputDirectory}`);

  const htmlPath = path.join(outputDirectory, 'index.html');
  const link = `<link rel="preload" as="script" fetchpriority="low" href="/${SCRIPT_DIRECTORY}/${chunkName}">`;
  writeFileSync(htmlPath, readFileSync(htmlPath, 'utf8').replace('</body>', `${link}</body>`));
}
