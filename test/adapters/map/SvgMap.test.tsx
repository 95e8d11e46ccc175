import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { Point } from '../../../src/adapters/map/point';
import type { MapProps } from '../../../src/ports';
import { MAP_SIZE, renderPhoneMap, resizeMap } from './renderPhoneMap';
import { buildBounds, buildDot, buildPin, buildScene, CENTER, offsetPosition } from './scenes';

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'));

// Points in this file are offsets from the centre of the map, at 10 m per point.

const scene = buildScene({
  rings: [{ center: CENTER, radiusM: 500, label: '500 m' }],
  pins: [buildPin(1, offsetPosition(400, 200)), buildPin(2, offsetPosition(3000, 0))],
  dots: [buildDot('solden', offsetPosition(-500, 0))],
});

function renderSvgMap(overrides: Partial<MapProps> = {}) {
  return renderPhoneMap({ canMountNativeMap: false }, { scene, ...overrides });
}

function getPinStyle(number: number) {
  return StyleSheet.flatten(screen.getByTestId(`map-pin-hotel-${number}`).props.style);
}

function expectPinAt(number: number, { x, y }: Point) {
  expect(getPinStyle(number).transform).toEqual([
    { translateX: expect.closeTo(MAP_SIZE / 2 + x, 0) },
    { translateY: expect.closeTo(MAP_SIZE / 2 + y, 0) },
  ]);
}

function dispatchTouches(handlerName: string, points: Point[]) {
  const touches = points.map(({ x, y }) => ({ pageX: MAP_SIZE / 2 + x, pageY: MAP_SIZE / 2 + y }));
  act(() => {
    screen.getByLabelText('Map').props[handlerName]({ nativeEvent: { touches } });
  });
}

/** Each argument lists the touches of one frame. */
function performGesture(startPoints: Point[], ...moves: Point[][]) {
  dispatchTouches('onResponderGrant', startPoints);
  dispatchTouches('onResponderStart', startPoints);
  for (const points of moves) dispatchTouches('onResponderMove', points);
  dispatchTouches('onResponderRelease', []);
}

function buildPinch(centerX: number, spread: number) {
  return [centerX - spread, centerX + spread].map((x) => ({ x, y: 0 }));
}

describe('the SVG map', () => {
  it('fits the bounds with north at the top', () => {
    renderSvgMap();

    expectPinAt(1, { x: 40, y: -20 });
  });

  it('draws a ring to scale', () => {
    renderSvgMap();

    const ring = screen.getByTestId('map-ring', { includeHiddenElements: true });
    expect(ring.props.r).toBeCloseTo(50, 0);
  });

  it('stacks a lower number above a higher one', () => {
    renderSvgMap();

    expect(getPinStyle(1).zIndex).toBeGreaterThan(getPinStyle(2).zIndex);
  });

  it('stacks the selected pin above a lower number', () => {
    renderSvgMap({ selectedId: 'hotel-2' });

    expect(getPinStyle(2).zIndex).toBeGreaterThan(getPinStyle(1).zIndex);
  });

  it('pans with a drag', () => {
    renderSvgMap();

    performGesture([{ x: 0, y: 0 }], [{ x: 15, y: 5 }], [{ x: 30, y: 10 }]);

    expectPinAt(1, { x: 70, y: -10 });
  });

  it('zooms about the midpoint of a pinch', () => {
    renderSvgMap();

    performGesture(buildPinch(30, 20), buildPinch(30, 40));

    expectPinAt(1, { x: 50, y: -40 });
  });

  it('does not pan when one finger of a pinch lifts', () => {
    renderSvgMap();

    performGesture(buildPinch(0, 40), [{ x: 40, y: 0 }]);

    expectPinAt(1, { x: 40, y: -20 });
  });

  it.each([
    ['Zoom in', { x: 80, y: -40 }],
    ['Zoom out', { x: 20, y: -10 }],
  ])('changes the zoom by one level with "%s"', (name, expectedPoint) => {
    renderSvgMap();

    fireEvent.press(screen.getByRole('button', { name }));

    expectPinAt(1, expectedPoint);
  });

  it('selects the dot beside a tap, even if the finger moves slightly', () => {
    const { onSelect } = renderSvgMap();

    performGesture([{ x: -40, y: 0 }], [{ x: -38, y: 2 }]);

    expect(onSelect.mock.calls).toEqual([['solden']]);
  });

  it('does not select the dot under a drag', () => {
    const { onSelect } = renderSvgMap();

    performGesture([{ x: -50, y: 0 }], [{ x: -30, y: 0 }]);

    expect(onSelect).not.toHaveBeenCalled();
  });

  it('keeps the pan when a new scene has equal bounds', () => {
    const { updateProps } = renderSvgMap();
    performGesture([{ x: 0, y: 0 }], [{ x: 30, y: 0 }]);

    updateProps({ scene: { ...scene, bounds: buildBounds(1000) } });

    expectPinAt(1, { x: 70, y: -20 });
  });

  it('fits the bounds again when their values change', () => {
    const { updateProps } = renderSvgMap();

    updateProps({ scene: { ...scene, bounds: buildBounds(2000) } });

    expectPinAt(1, { x: 20, y: -10 });
  });

  it('centres a newly selected pin that is out of view', () => {
    const { updateProps } = renderSvgMap();

    updateProps({ selectedId: 'hotel-2' });

    expectPinAt(2, { x: 0, y: 0 });
  });

  it('does not pan to a newly selected pin that is in view', () => {
    const { updateProps } = renderSvgMap();

    updateProps({ selectedId: 'hotel-1' });

    expectPinAt(1, { x: 40, y: -20 });
  });

  it('lets the user drag the selected pin out of view', () => {
    renderSvgMap({ selectedId: 'hotel-1' });

    performGesture([{ x: -100, y: 0 }], [{ x: 100, y: 0 }]);

    expectPinAt(1, { x: 240, y: -20 });
  });

  it('keeps its layout while its size is zero', () => {
    renderSvgMap();

    resizeMap(0, 0);

    expectPinAt(1, { x: 40, y: -20 });
  });
});
