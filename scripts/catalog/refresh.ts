import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { REGION_IDS } from '../../src/domain/regions';
import { DEFAULT_DATA_DIRECTORY } from './dataDirectory';
import { DEFAULT_OUTPUT_DIRECTORY } from './packing/outputDirectory';
import { refreshLodging } from './refreshing/lodging/refreshLodging';
import { refreshRates } from './refreshing/refreshRates';
import { refreshResorts } from './refreshing/resorts/refreshResorts';
import { runRefresh } from './refreshing/runRefresh';
import { runCommand } from './runCommand';

const TARGETS = {
  lodging: { refresh: refreshLodging, defaultUrl: 'https://overpass-api.de/api/interpreter' },
  resorts: { refresh: refreshResorts, defaultUrl: 'https://tiles.openskimap.org/geojson' },
  rates: {
    refresh: refreshRates,
    defaultUrl:
      'https://cdn.jsdelivr.net/npm/@fawazahmed0/currency-api@latest/v1/currencies/eur.json',
  },
};

const USAGE = `Usage: npm run catalog:refresh -- lodging|resorts|rates [--region ID] [--url ADDRESS]
Region ids: ${REGION_IDS.join(', ')}`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.enum(['lodging', 'resorts', 'rates'])]),
  regionId: z.enum(REGION_IDS).optional(),
});

async function refreshCatalog(): Promise<void> {
  const { positionals, values: options } = parseArgs({
    allowPositionals: true,
    options: {
      region: { type: 'string' },
      url: { type: 'string' },
      'data-directory': { type: 'string', default: DEFAULT_DATA_DIRECTORY },
      'output-directory': { type: 'string', default: DEFAULT_OUTPUT_DIRECTORY },
      'checkpoint-directory': { type: 'string', default: 'node_modules/.cache/catalog-refresh' },
    },
  });
  const parsed = argumentsSchema.safeParse({ positionals, regionId: options.region });
  if (!parsed.success) throw new Error(USAGE);
  const [targetName] = parsed.data.positionals;
  const { regionId } = parsed.data;
  if (targetName === 'rates' && regionId) throw new Error('--region does not apply to rates');

  const { refresh, defaultUrl } = TARGETS[targetName];
  await runRefresh(refresh, {
    url: options.url ?? defaultUrl,
    regionIds: regionId ? [regionId] : REGION_IDS,
    dataDirectory: options['data-directory'],
    outputDirectory: options['output-directory'],
    checkpointDirectory: options['checkpoint-directory'],
    log: console.log,
    sleep,
  });
}

void runCommand(refreshCatalog);
