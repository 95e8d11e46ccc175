import type { Town } from '../catalog';
import { createNameSearch, type NameEntry, type NameSearch } from './nameSearch';

export type TownEntry = NameEntry<Town>;

/** `towns` must be in descending order of population. */
export function createTownSearch(towns: readonly Town[]): Promise<NameSearch<TownEntry>> {
  return createNameSearch(
    towns.flatMap((town, index) =>
      [town.name, ...town.otherNames].map((name) => ({
        item: town,
        name,
        context: town.state,
        priority: 1 / Math.log2(index + 2),
      })),
    ),
  );
}
