import { useCallback } from 'react';
import type { Catalog } from '../domain/catalog';
import { REGION_IDS } from '../domain/regions';
import type { NameSearch } from '../domain/search/nameSearch';
import { createResortSearch, type ResortEntry } from '../domain/search/resortSearch';
import { createTownSearch, type TownEntry } from '../domain/search/townSearch';
import { usePorts } from './hooks';
import { useAsyncValue, type AsyncValue } from './useAsyncValue';

type Loader<Value> = (catalog: Catalog) => Promise<Value>;

/** Builds an index once for each catalog. A failed build is not cached, so it can be retried. */
function memoizeLoader<Value>(load: Loader<Value>): Loader<Value> {
  const values = new WeakMap<Catalog, Value>();
  return async (catalog) => {
    const value = values.get(catalog) ?? (await load(catalog));
    values.set(catalog, value);
    return value;
  };
}

const loadResortSearch = memoizeLoader(async (catalog) => {
  const [names, ...regions] = await Promise.all([
    catalog.loadSearchNames(),
    ...REGION_IDS.map((regionId) => catalog.loadResorts(regionId)),
  ]);
  return createResortSearch(regions.flat(), names);
});

const loadTownSearch = memoizeLoader(async (catalog) =>
  createTownSearch(await catalog.loadTowns()),
);

export function useResortSearch(): AsyncValue<NameSearch<ResortEntry>> {
  const { catalog } = usePorts();
  return useAsyncValue(useCallback(() => loadResortSearch(catalog), [catalog]));
}

export function useTownSearch(): AsyncValue<NameSearch<TownEntry>> {
  const { catalog } = usePorts();
  return useAsyncValue(useCallback(() => loadTownSearch(catalog), [catalog]));
}
