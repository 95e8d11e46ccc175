import sortBy from 'lodash/sortBy';
import { REGION_IDS } from '../../../src/domain/regions';
import type { BuiltCatalog, CatalogEntry } from './buildCatalog';
import { generateModules, getShardFileName } from './generateModules';

/** File contents by POSIX path, relative to the output directory. */
export type PackedFiles = Map<string, string>;

type Shard = { lastResortId: string; lines: string[]; byteCount: number };

/** About 25 kB after gzip. Uncompressed bytes do not vary with the zlib version. */
const MAX_SHARD_BYTES = 120_000;

// One record a line keeps the files compact and their diffs readable.
function formatArray(items: unknown[]): string {
  return `[\n${items.map((item) => JSON.stringify(item)).join(',\n')}\n]\n`;
}

function formatProperty(key: string, value: unknown): string {
  return `${JSON.stringify(key)}:${JSON.stringify(value)}`;
}

function formatObject(propertyLines: string[]): string {
  return `{\n${propertyLines.join(',\n')}\n}\n`;
}

/** Each shard holds a range of ids, so the index needs one id a shard rather than one a resort. */
function splitIntoShards(entriesById: CatalogEntry[]): Shard[] {
  const shards: Shard[] = [];
  for (const { resort, surroundings } of entriesById) {
    const line = formatProperty(resort.id, surroundings);
    const byteCount = Buffer.byteLength(line);
    const shard = shards.at(-1);
    if (shard && shard.byteCount + byteCount <= MAX_SHARD_BYTES) {
      shard.lastResortId = resort.id;
      shard.lines.push(line);
      shard.byteCount += byteCount;
    } else {
      shards.push({ lastResortId: resort.id, lines: [line], byteCount });
    }
  }
  return shards;
}

export function serializeCatalog({ entries, passes, rates }: BuiltCatalog): PackedFiles {
  const entriesById = sortBy(entries, ({ resort }) => resort.id);
  const searchNameLines = entriesById.map(({ resort, searchNames }) =>
    formatProperty(resort.id, searchNames),
  );
  const shards = splitIntoShards(entriesById);

  const files: PackedFiles = new Map([
    ['passes.json', formatArray(passes)],
    ['rates.json', `${JSON.stringify(rates, null, 2)}\n`],
    ['search-names.json', formatObject(searchNameLines)],
    ...generateModules(shards.map(({ lastResortId }) => lastResortId)),
  ]);
  const resorts = entries.map(({ resort }) => resort);
  for (const regionId of REGION_IDS) {
    const regionResorts = resorts.filter((resort) => resort.regionId === regionId);
    files.set(`resorts/${regionId}.json`, formatArray(regionResorts));
  }
  for (const [index, { lines }] of shards.entries()) {
    files.set(`surroundings/${getShardFileName(index)}`, formatObject(lines));
  }
  return files;
}
