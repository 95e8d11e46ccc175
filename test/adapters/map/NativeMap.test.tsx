import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getDistance } from 'geolib';
import { Platform } from 'react-native';
import type { LatLng, Region } from 'react-native-maps';
import { toLatLng } from '../../../src/adapters/phone/map/nativeCoordinates';
import type { Coordinates } from '../../../src/domain/geo';
import type { MapProps } from '../../../src/ports';
import { animateToRegion, redrawMarker } from './fakeReactNativeMaps';
import { renderPhoneMap } from './renderPhoneMap';
import { buildBounds, buildDot, buildPin, buildScene, CENTER, offsetPosition } from './scenes';

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'));

const distantPin = buildPin(2, offsetPosition(3000, 0));
const lodgingScene = buildScene({
  rings: [{ center: CENTER, radiusM: 500, label: '500 m' }],
  pins: [buildPin(1), distantPin],
});
const regionScene = buildScene({ dots: [buildDot('solden')] });

function getMapView() {
  return screen.getByTestId('native-map');
}

function getInitialRegion(): Region {
  return getMapView().props.initialRegion;
}

function renderReadyMap(overrides: Partial<MapProps> = {}) {
  const result = renderPhoneMap({ canMountNativeMap: true }, overrides);
  fireEvent(getMapView(), 'mapReady');
  return result;
}

function pressMap(position: Coordinates) {
  fireEvent.press(getMapView(), { nativeEvent: { coordinate: toLatLng(position) } });
}

function getLastRegion() {
  return animateToRegion.mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('the native map', () => {
  it("never shows the user's position", () => {
    renderReadyMap();

    expect(getMapView().props).toMatchObject({
      showsUserLocation: false,
      showsMyLocationButton: false,
    });
  });

  it('opens centred on the bounds', () => {
    renderReadyMap();

    expect(getDistance(getInitialRegion(), CENTER)).toBeLessThanOrEqual(1);
  });

  it('fits the bounds again when their values change', () => {
    const { updateProps } = renderReadyMap();

    updateProps({ scene: buildScene({ bounds: buildBounds(2000) }) });

    expect(getLastRegion()?.longitudeDelta).toBeCloseTo(getInitialRegion().longitudeDelta * 2, 5);
  });

  it('does not move the camera when only the dots change', () => {
    const { updateProps } = renderReadyMap();

    updateProps({ scene: regionScene });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('sends no camera command before the map is ready', () => {
    renderPhoneMap({ canMountNativeMap: true }, { scene: lodgingScene, selectedId: distantPin.id });

    expect(animateToRegion).not.toHaveBeenCalled();
  });

  it('centres a selected pin that is out of view', () => {
    renderReadyMap({ scene: lodgingScene, selectedId: distantPin.id });

    expect(getLastRegion()?.longitude).toBeCloseTo(distantPin.position.lon, 5);
  });

  it('halves the visible span with "Zoom in"', () => {
    renderReadyMap();

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(getLastRegion()?.longitudeDelta).toBeCloseTo(getInitialRegion().longitudeDelta / 2, 5);
  });

  it('moves without animation when motion is reduced', () => {
    renderReadyMap({ isMotionReduced: true });

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(animateToRegion.mock.calls).toEqual([[expect.anything(), 0]]);
  });

  it('selects the dot beside a tap', () => {
    const { onSelect } = renderReadyMap({ scene: regionScene });

    pressMap(offsetPosition(150, 0));

    expect(onSelect.mock.calls).toEqual([['solden']]);
  });

  it('misses the dot from the same position after the user zooms in', () => {
    const { onSelect } = renderReadyMap({ scene: regionScene });
    const zoomedRegion = { ...toLatLng(CENTER), latitudeDelta: 0.005, longitudeDelta: 0.007 };
    fireEvent(getMapView(), 'regionChangeComplete', zoomedRegion);

    pressMap(offsetPosition(150, 0));

    expect(onSelect).not.toHaveBeenCalled();
  });

  it("draws each vertex of a ring at the ring's radius", () => {
    renderReadyMap({ scene: lodgingScene });

    const vertices: LatLng[] = screen.getByTestId('map-ring').props.coordinates;
    const distancesM = vertices.map((vertex) => getDistance(CENTER, vertex, 5));
    expect(new Set(distancesM)).toEqual(new Set([500]));
  });

  it('stacks the selected pin above a lower number', () => {
    renderReadyMap({ scene: lodgingScene, selectedId: 'hotel-2' });

    const selection = screen.getByTestId('map-selected-pin', { includeHiddenElements: true });
    expect(selection.props.zIndex).toBeGreaterThan(screen.getByLabelText('Hotel 1').props.zIndex);
  });

  it("does not change a pin's zIndex when it is selected", () => {
    const { updateProps } = renderReadyMap({ scene: lodgingScene });
    const initialZIndex = screen.getByLabelText('Hotel 2').props.zIndex;

    updateProps({ selectedId: 'hotel-2' });

    expect(screen.getByLabelText('Hotel 2').props.zIndex).toBe(initialZIndex);
  });

  it('reuses the first marker when a dot is added before it', () => {
    const { updateProps } = renderReadyMap({ scene: regionScene });
    const firstMarker = screen.getByTestId('map-dot');

    updateProps({ scene: buildScene({ dots: [buildDot('ischgl'), buildDot('solden')] }) });

    expect(screen.getAllByTestId('map-dot').indexOf(firstMarker)).toBe(0);
  });

  it('redraws a recoloured dot on Android only', () => {
    const { updateProps } = renderReadyMap({ scene: regionScene });

    updateProps({ scene: buildScene({ dots: [buildDot('solden', CENTER, '#0B9A6E')] }) });

    expect(redrawMarker).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });

  it('is recreated for dark mode on Android only', () => {
    const { updateProps } = renderReadyMap();
    const lightMapView = getMapView();

    updateProps({ isDark: true });

    const isRecreated = getMapView() !== lightMapView;
    expect(isRecreated).toBe(Platform.OS === 'android');
  });
});
