import { describe, expect, it } from '@jest/globals';
import { findTappedMarker } from '../../../src/adapters/map/hitTest';
import type { MapScene } from '../../../src/domain/mapScene';
import { buildDot, buildPin, buildScene } from './scenes';

// The test projection maps one degree of longitude to one point.
function toPosition(x: number) {
  return { lat: 0, lon: x };
}

function findTappedId(tapX: number, markers: Partial<MapScene>, selectedId: string | null = null) {
  const props = { scene: buildScene(markers), selectedId };
  return findTappedMarker(props, { x: tapX, y: 0 }, ({ lon }) => ({ x: lon, y: 0 }))?.id;
}

describe('a tap', () => {
  const overlappingPins = [buildPin(1, toPosition(0)), buildPin(2, toPosition(12))];

  it('selects the nearer of two dots in range', () => {
    const dots = [buildDot('near', toPosition(5)), buildDot('far', toPosition(-10))];

    expect(findTappedId(0, { dots })).toBe('near');
  });

  it('selects a dot 22 points away', () => {
    expect(findTappedId(22, { dots: [buildDot('solden', toPosition(0))] })).toBe('solden');
  });

  it('misses a dot 23 points away', () => {
    expect(findTappedId(23, { dots: [buildDot('solden', toPosition(0))] })).toBeUndefined();
  });

  it('selects nothing in an empty scene', () => {
    expect(findTappedId(0, {})).toBeUndefined();
  });

  it('selects the lower number where two pins overlap', () => {
    expect(findTappedId(10, { pins: overlappingPins })).toBe('hotel-1');
  });

  it('selects a partly covered pin by its visible part', () => {
    expect(findTappedId(16, { pins: overlappingPins })).toBe('hotel-2');
  });

  it('keeps the selected pin where it covers a lower number', () => {
    expect(findTappedId(0, { pins: overlappingPins }, 'hotel-2')).toBe('hotel-2');
  });
});
