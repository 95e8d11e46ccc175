import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize';
import { REGION_IDS, type RegionId } from '../../../src/domain/regions';
import type { Resort, ResortId } from '../../../src/domain/resort';
import type { Surroundings } from '../../../src/domain/surroundings';

// Tests derive their expectations from this data, so that a corrected price breaks none of them.
const PACKED_DIRECTORY = path.join(__dirname, '../../../src/catalog/packed');

const readPackedFile = memoize((relativePath: string) =>
  JSON.parse(readFileSync(path.join(PACKED_DIRECTORY, relativePath), 'utf8')),
);

export function listResorts(regionId: RegionId): Resort[] {
  return readPackedFile(`resorts/${regionId}.json`);
}

export function listMainResorts(regionId: RegionId) {
  return listResorts(regionId).filter(({ isMain }) => isMain);
}

export function listNames(items: readonly { name: string }[]) {
  return items.map(({ name }) => name);
}

export function getResort(resortId: ResortId) {
  const resort = REGION_IDS.flatMap(listResorts).find(({ id }) => id === resortId);
  if (!resort) throw new Error(`The catalog has no resortId "${resortId}"`);
  return resort;
}

export function getSurroundings({ id }: Resort): Surroundings {
  const shard = readdirSync(path.join(PACKED_DIRECTORY, 'surroundings'))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readPackedFile(`surroundings/${fileName}`))
    .find((surroundingsById) => id in surroundingsById);
  return shard[id];
}

/** The largest resort of `regionId` whose surroundings satisfy `predicate`. */
export function findResort(regionId: RegionId, predicate: (surroundings: Surroundings) => boolean) {
  const resort = listResorts(regionId).find((candidate) => predicate(getSurroundings(candidate)));
  if (!resort) throw new Error(`No resort in regionId "${regionId}" satisfies ${predicate}`);
  return resort;
}

export function getTicketEuros({ ticket: { price } }: Resort) {
  return price.amount / readPackedFile('rates.json').perEuro[price.currency];
}
