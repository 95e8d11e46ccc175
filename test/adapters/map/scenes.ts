import { computeDestinationPoint } from 'geolib';
import type { MapDot, MapPin, MapScene } from '../../../src/domain/mapScene';

export const CENTER = { lat: 46.55, lon: 11.76 };

export function offsetPosition(eastM: number, northM: number) {
  return {
    lat: computeDestinationPoint(CENTER, northM, 0).latitude,
    lon: computeDestinationPoint(CENTER, eastM, 90).longitude,
  };
}

export function buildBounds(halfWidthM: number) {
  return {
    southWest: offsetPosition(-halfWidthM, -halfWidthM),
    northEast: offsetPosition(halfWidthM, halfWidthM),
  };
}

export function buildPin(number: number | null, position = CENTER): MapPin {
  return {
    id: number === null ? 'lift' : `hotel-${number}`,
    position,
    number,
    color: '#AE58AA',
    contentColor: '#FFFFFF',
    accessibilityLabel: number === null ? 'Lift' : `Hotel ${number}`,
  };
}

export function buildDot(id: string, position = CENTER, color = '#2385E6'): MapDot {
  return { id, position, color };
}

export function buildScene(overrides: Partial<MapScene> = {}): MapScene {
  return {
    bounds: buildBounds(1000),
    showsTiles: true,
    lifts: [],
    rings: [],
    pins: [],
    dots: [],
    ...overrides,
  };
}
