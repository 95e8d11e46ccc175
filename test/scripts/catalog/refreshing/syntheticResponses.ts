// Synthetic responses in the formats of Overpass and OpenSkiData. No place or lift here is real.
import { offsetNorth } from '../syntheticTables';

/** A node `id` × 10 m north of the default base lift. */
export function createHotel(id, overrides = {}) {
  const tags = { tourism: 'hotel', name: `Hotel ${id}`, ...overrides.tags };
  return { type: 'node', id, ...offsetNorth(id * 10), ...overrides, tags };
}

export function createOverpassBody(elements) {
  return { version: 0.6, osm3s: { timestamp_osm_base: '2027-01-05T10:00:00Z' }, elements };
}

export function createStatistics(byDifficulty = { easy: { count: 9, lengthInKm: 50 } }) {
  return {
    runs: { minElevation: 990.4, maxElevation: 2100.6, byActivity: { downhill: { byDifficulty } } },
    lifts: { minElevation: 900, maxElevation: 3000, byType: {} },
  };
}

/** An area with the OpenStreetMap id `relation/<id>`. */
export function createArea(id, properties = {}) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [11, 47] },
    properties: {
      id: `area-${id}`,
      name: `Area ${id}`,
      status: 'operating',
      activities: ['downhill'],
      sources: [{ type: 'openstreetmap', id: `relation/${id}` }],
      statistics: createStatistics(),
      websites: [],
      wikidataID: null,
      places: [{ iso3166_1Alpha2: 'AT' }],
      ...properties,
    },
  };
}

const DEFAULT_LIFT_GEOMETRY = {
  type: 'LineString',
  coordinates: [
    [11, 47, 1000],
    [11, 47.005, 1500],
  ],
};

/** A lift with the OpenStreetMap id `way/<id>`. */
export function createLift(id, areaIds, { geometry = DEFAULT_LIFT_GEOMETRY, ...properties } = {}) {
  return {
    type: 'Feature',
    geometry,
    properties: {
      name: `Lift ${id}`,
      status: 'operating',
      liftType: 'chair_lift',
      sources: [{ type: 'openstreetmap', id: `way/${id}` }],
      skiAreas: areaIds.map((areaId) => createArea(areaId)),
      ...properties,
    },
  };
}

export function createCollection(features) {
  return { type: 'FeatureCollection', features };
}
