import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { SearchNames } from '../catalog';
import type { Resort, ResortId } from '../resort';
import { createNameSearch, type NameEntry, type NameSearch } from './nameSearch';

export type NameKind = 'name' | 'alias' | 'village' | 'nearbyTown';
export type ResortEntry = NameEntry<Resort> & { kind: NameKind };

const PRIORITY_BY_KIND: Record<NameKind, number> = {
  name: 10,
  village: 6,
  alias: 5,
  nearbyTown: 1.5,
};

/** Larger resorts are the likelier targets of a search. */
function getProminence(resort: Resort): number {
  return Math.log10(10 + (resort.pistes?.totalKm ?? 0)) * (resort.isMain ? 1.5 : 1);
}

/** Each part of a compound name, such as "Grindelwald–Wengen", is a name in its own right. */
function listOwnNames({ name, chineseName }: Resort): string[] {
  const parts = name.split(/[–/()]/).map((part) => part.trim());
  return uniq(compact([name, chineseName, ...parts]));
}

function listEntries(resort: Resort, otherNames: SearchNames | undefined): ResortEntry[] {
  function createEntries(kind: NameKind, names: readonly string[] = []): ResortEntry[] {
    const priority = PRIORITY_BY_KIND[kind] * getProminence(resort);
    const context = kind === 'name' ? resort.state : null;
    return names.map((name) => ({ item: resort, name, kind, context, priority }));
  }

  return [
    ...createEntries('name', listOwnNames(resort)),
    ...createEntries('village', otherNames?.villages),
    ...createEntries('alias', otherNames?.aliases),
    ...createEntries('nearbyTown', otherNames?.nearbyTowns),
  ];
}

export function createResortSearch(
  resorts: readonly Resort[],
  namesByResort: Readonly<Record<ResortId, SearchNames>>,
): Promise<NameSearch<ResortEntry>> {
  return createNameSearch(
    resorts.flatMap((resort) => listEntries(resort, namesByResort[resort.id])),
  );
}
