import alps from '../../src/catalog/packed/resorts/alps.json';
import australiaNz from '../../src/catalog/packed/resorts/australia-nz.json';
import china from '../../src/catalog/packed/resorts/china.json';
import northAmerica from '../../src/catalog/packed/resorts/north-america.json';
import southAmerica from '../../src/catalog/packed/resorts/south-america.json';
import type { RegionId } from '../../src/domain/regions';
import type { Resort, ResortId } from '../../src/domain/resort';

// Tests derive their expectations from the packed catalog, so that a data update does not break them.

export const ALL_RESORTS = [
  alps,
  northAmerica,
  china,
  australiaNz,
  southAmerica,
].flat() as Resort[];

export function listResorts(regionId: RegionId) {
  return ALL_RESORTS.filter((resort) => resort.regionId === regionId);
}

export function listMainResorts(regionId: RegionId) {
  return listResorts(regionId).filter((resort) => resort.isMain);
}

export function listResortsOnPass(regionId: RegionId, passId: string) {
  return listResorts(regionId).filter(({ passAccess }) =>
    passAccess.some((access) => access.passId === passId),
  );
}

export function getResort(resortId: ResortId) {
  const resort = ALL_RESORTS.find(({ id }) => id === resortId);
  if (!resort) throw new Error(`The catalog has no resortId "${resortId}"`);
  return resort;
}

export function getSmallHill(regionId: RegionId) {
  const resort = listResorts(regionId).find(({ isMain }) => !isMain);
  if (!resort) throw new Error(`regionId "${regionId}" has only main resorts`);
  return resort;
}

export function getIds(resorts: readonly Resort[]) {
  return resorts.map(({ id }) => id);
}

export function getNames(items: readonly { name: string | null }[]) {
  return items.map(({ name }) => name);
}
