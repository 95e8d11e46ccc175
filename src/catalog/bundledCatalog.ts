import type { Catalog } from '../domain/catalog';
import type { RegionId } from '../domain/regions';
import type { ResortId } from '../domain/resort';
import type { Surroundings } from '../domain/surroundings';
import { loadTowns } from './loadTowns';
import passes from './packed/passes.json';
import rates from './packed/rates.json';

type JsonImport = () => Promise<{ default: unknown }>;

// The bundler splits out a chunk only for a literal path.
const RESORT_IMPORTS: Record<RegionId, JsonImport> = {
  alps: () => import('./packed/resorts/alps.json'),
  'north-america': () => import('./packed/resorts/north-america.json'),
  china: () => import('./packed/resorts/china.json'),
  'australia-nz': () => import('./packed/resorts/australia-nz.json'),
  'south-america': () => import('./packed/resorts/south-america.json'),
};

/** The cast is safe because `catalog:pack` writes the files from values of the domain types. */
async function loadPacked<Content>(importJson: JsonImport): Promise<Content> {
  return (await importJson()).default as Content;
}

async function loadSurroundings(resortId: ResortId): Promise<Surroundings> {
  // The index grows with the catalog, so it stays out of the first screen's bundle too.
  const { shards } = await import('./packed/surroundings/shards');
  const shard = shards.find(({ lastResortId }) => resortId <= lastResortId);
  const surroundingsById = shard && (await loadPacked<Record<ResortId, Surroundings>>(shard.load));
  const surroundings = surroundingsById?.[resortId];
  if (!surroundings) throw new Error(`No surroundings for resortId "${resortId}"`);
  return surroundings;
}

export const bundledCatalog: Catalog = {
  passes,
  rates,
  loadResorts: (regionId) => loadPacked(RESORT_IMPORTS[regionId]),
  loadSurroundings,
  loadSearchNames: () => loadPacked(() => import('./packed/search-names.json')),
  loadTowns,
};
