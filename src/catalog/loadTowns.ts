import type { Town } from '../domain/catalog';

/** The row format that `npm run catalog:towns` writes. */
type PackedTown = [
  name: string,
  countryCode: string,
  state: string | null,
  lat: number,
  lon: number,
  ...otherNames: string[],
];

export async function loadTowns(): Promise<readonly Town[]> {
  const packedTowns = (await import('./towns.json')).default as PackedTown[];
  return packedTowns.map(([name, countryCode, state, lat, lon, ...otherNames]) => ({
    name,
    otherNames,
    countryCode,
    state,
    position: { lat, lon },
  }));
}
