import { isOnHeldPass } from '../passes';
import type { Pass, Resort } from '../resort';

/** The field is the set of a region's resorts that is fetched and that sets the score scales. */
export type FieldCriteria = { includesSmallHills: boolean; heldPasses: readonly Pass[] };

export function isInField(resort: Resort, criteria: FieldCriteria): boolean {
  return resort.isMain || criteria.includesSmallHills || isOnHeldPass(resort, criteria.heldPasses);
}

/** Applies to scoring only. Choosing requests by distance would reveal the user's position. */
export function isWithinTravelLimit(distanceKm: number | null, limitKm: number | null): boolean {
  return distanceKm === null || limitKm === null || distanceKm <= limitKm;
}
