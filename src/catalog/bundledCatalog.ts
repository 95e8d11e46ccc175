import type { Catalog } from '../domain/catalog';
import type { ResortId } from '../domain/resort';
import type { Surroundings } from '../domain/surroundings';
import { loadTowns } from './loadTowns';
import { importResorts, importSearchNames, importShardIndex } from './packed';
import passes from './packed/passes.json';
import rates from './packed/rates.json';

async function loadSurroundings(resortId: ResortId): Promise<Surroundings> {
  const { shards } = await importShardIndex();
  const shard = shards.find(({ lastResortId }) => resortId <= lastResortId);
  const surroundings = (await shard?.importShard())?.default[resortId];
  if (!surroundings) throw new Error(`No surroundings for resortId "${resortId}"`);
  return surroundings;
}

/** `npm run catalog:pack` has validated the data, so nothing is validated here. */
export const bundledCatalog: Catalog = {
  passes,
  rates,
  loadResorts: async (regionId) => (await importResorts[regionId]()).default,
  loadSurroundings,
  loadSearchNames: async () => (await importSearchNames()).default,
  loadTowns,
};
