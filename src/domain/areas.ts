import type { Resort } from './resort';

/** A country (`AT`) or a state within one (`US/Colorado`). */
export type AreaId = string;

export function getStateAreaId(countryCode: string, state: string): AreaId {
  return `${countryCode}/${state}`;
}

function isStateOf(areaId: AreaId, countryCode: string): boolean {
  return areaId.startsWith(`${countryCode}/`);
}

export function isInArea({ countryCodes, state }: Resort, areaId: AreaId): boolean {
  if (countryCodes.includes(areaId)) return true;
  return state !== null && areaId === getStateAreaId(countryCodes[0], state);
}

/** Drops each country that one of its selected states narrows down. */
export function listNarrowestAreas(areaIds: readonly AreaId[]): AreaId[] {
  return areaIds.filter((areaId) => !areaIds.some((other) => isStateOf(other, areaId)));
}

/** Deselecting a country also deselects its states. */
export function toggleArea(areaIds: readonly AreaId[], areaId: AreaId): AreaId[] {
  if (!areaIds.includes(areaId)) return [...areaIds, areaId];
  return areaIds.filter((other) => other !== areaId && !isStateOf(other, areaId));
}

export function listCountryCodes(resorts: readonly Resort[]): string[] {
  return [...new Set(resorts.flatMap((resort) => resort.countryCodes))];
}

export function listStates(resorts: readonly Resort[], countryCode: string): string[] {
  const states = resorts.flatMap(({ countryCodes, state }) =>
    countryCodes[0] === countryCode && state !== null ? [state] : [],
  );
  return [...new Set(states)].sort();
}
