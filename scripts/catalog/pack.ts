import { parseArgs } from 'node:util';
import { DEFAULT_DATA_DIRECTORY, readTables } from './dataDirectory';
import { buildCatalog } from './packing/buildCatalog';
import {
  DEFAULT_OUTPUT_DIRECTORY,
  listStaleFiles,
  writePackedFiles,
} from './packing/outputDirectory';
import { serializeCatalog } from './packing/serializeCatalog';
import { runCommand } from './runCommand';

function packCatalog(): void {
  const { values: options } = parseArgs({
    options: {
      check: { type: 'boolean', default: false },
      'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
      'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
    },
  });
  const outputDirectory = options['output-directory'];
  const catalog = buildCatalog(readTables(options['data-directory']));
  const files = serializeCatalog(catalog);

  if (options.check) {
    const stalePaths = listStaleFiles(outputDirectory, files);
    if (stalePaths.length > 0) {
      const heading = `${outputDirectory} is stale. Run "npm run catalog:pack" to update:`;
      throw new Error([heading, ...stalePaths].join('\n  '));
    }
    console.log(`${outputDirectory} is up to date.`);
  } else {
    writePackedFiles(outputDirectory, files);
    console.log(`Packed ${catalog.entries.length} resorts into ${outputDirectory}.`);
  }
}

void runCommand(packCatalog);
