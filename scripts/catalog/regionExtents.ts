import type { Coordinates } from '../../src/domain/geo';
import type { RegionId } from '../../src/domain/regions';

type RegionExtent = {
  countryCodes: readonly string[];
  bounds: { south: number; north: number; west: number; east: number };
};

export const REGION_EXTENTS: Record<RegionId, RegionExtent> = {
  alps: {
    countryCodes: ['AT', 'CH', 'DE', 'FR', 'IT', 'LI', 'SI'],
    bounds: { south: 43.5, north: 48.3, west: 4.8, east: 16.3 },
  },
  'north-america': {
    countryCodes: ['CA', 'US'],
    bounds: { south: 31, north: 70, west: -168, east: -52 },
  },
  china: {
    countryCodes: ['CN'],
    bounds: { south: 23, north: 54, west: 73, east: 135 },
  },
  'australia-nz': {
    countryCodes: ['AU', 'NZ'],
    bounds: { south: -47, north: -35, west: 145, east: 179 },
  },
  'south-america': {
    countryCodes: ['AR', 'CL'],
    bounds: { south: -56, north: -30, west: -75, east: -65 },
  },
};

export function isInRegionBounds({ lat, lon }: Coordinates, regionId: RegionId): boolean {
  const { south, north, west, east } = REGION_EXTENTS[regionId].bounds;
  return south <= lat && lat <= north && west <= lon && lon <= east;
}
