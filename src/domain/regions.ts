export const REGION_IDS = [
  'alps',
  'north-america',
  'china',
  'australia-nz',
  'south-america',
] as const;

export type RegionId = (typeof REGION_IDS)[number];
export type Hemisphere = 'N' | 'S';

export const HEMISPHERE_BY_REGION: Record<RegionId, Hemisphere> = {
  alps: 'N',
  'north-america': 'N',
  china: 'N',
  'australia-nz': 'S',
  'south-america': 'S',
};

/** `null` if `items` is empty or spans several regions. */
export function findCommonRegionId(items: readonly { regionId: RegionId }[]): RegionId | null {
  const regionId = items[0]?.regionId ?? null;
  return items.every((item) => item.regionId === regionId) ? regionId : null;
}
