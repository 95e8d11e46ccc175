import type { Coordinates } from '../../src/domain/geo';
import type { RegionId } from '../../src/domain/regions';

type RegionExtent = {
  /** The region's countries, each with its local currency. */
  currencyByCountry: Readonly<Record<string, string>>;
  bounds: { south: number; north: number; west: number; east: number };
};

export const REGION_EXTENTS: Record<RegionId, RegionExtent> = {
  alps: {
    currencyByCountry: {
      AT: 'EUR',
      CH: 'CHF',
      DE: 'EUR',
      FR: 'EUR',
      IT: 'EUR',
      LI: 'CHF',
      SI: 'EUR',
    },
    bounds: { south: 43.5, north: 48.3, west: 4.8, east: 16.3 },
  },
  'north-america': {
    currencyByCountry: { CA: 'CAD', US: 'USD' },
    bounds: { south: 31, north: 70, west: -168, east: -52 },
  },
  china: {
    currencyByCountry: { CN: 'CNY' },
    bounds: { south: 23, north: 54, west: 73, east: 135 },
  },
  'australia-nz': {
    currencyByCountry: { AU: 'AUD', NZ: 'NZD' },
    bounds: { south: -47, north: -35, west: 145, east: 179 },
  },
  'south-america': {
    currencyByCountry: { AR: 'ARS', CL: 'CLP' },
    bounds: { south: -56, north: -30, west: -75, east: -65 },
  },
};

export function isInRegionBounds({ lat, lon }: Coordinates, regionId: RegionId): boolean {
  const { south, north, west, east } = REGION_EXTENTS[regionId].bounds;
  return south <= lat && lat <= north && west <= lon && lon <= east;
}
