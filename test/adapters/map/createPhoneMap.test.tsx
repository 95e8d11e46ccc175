import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderPhoneMap } from './renderPhoneMap';
import { buildDot, buildPin, buildScene, CENTER, offsetPosition } from './scenes';

jest.mock('react-native-maps', () => jest.requireActual('./fakeReactNativeMaps'));

describe('the phone map', () => {
  it('mounts the native map for a scene with tiles', () => {
    renderPhoneMap({ canMountNativeMap: true });

    expect(screen.queryByTestId('native-map')).not.toBeNull();
  });

  it('does not mount the native map in a build that cannot', () => {
    renderPhoneMap({ canMountNativeMap: false });

    expect(screen.queryByTestId('native-map')).toBeNull();
  });

  it('does not mount the native map for a scene without tiles', () => {
    renderPhoneMap({ canMountNativeMap: true }, { scene: buildScene({ showsTiles: false }) });

    expect(screen.queryByTestId('native-map')).toBeNull();
  });
});

describe.each([
  ['the native map', { canMountNativeMap: true }],
  ['the SVG map', { canMountNativeMap: false }],
])('%s', (_name, options) => {
  const scene = buildScene({
    lifts: [[CENTER, offsetPosition(0, 800)]],
    rings: [250, 500].map((radiusM) => ({ center: CENTER, radiusM, label: `${radiusM} m` })),
    pins: [buildPin(null), buildPin(1), buildPin(2)],
    dots: [buildDot('solden'), buildDot('ischgl'), buildDot('lech')],
  });

  it.each([
    ['lift', 1],
    ['ring', 2],
    ['dot', 3],
  ])('draws every %s', (feature, expectedCount) => {
    renderPhoneMap(options, { scene });

    const features = screen.getAllByTestId(`map-${feature}`, { includeHiddenElements: true });
    expect(features).toHaveLength(expectedCount);
  });

  it('labels each ring', () => {
    renderPhoneMap(options, { scene });

    expect(screen.getAllByText(/^(250|500) m$/)).toHaveLength(2);
  });

  it('numbers every pin except the lift pin', () => {
    renderPhoneMap(options, { scene });

    expect(screen.getAllByText(/^\d+$/)).toHaveLength(2);
  });

  it('selects a pin when it is pressed', () => {
    const { onSelect } = renderPhoneMap(options, { scene });

    fireEvent.press(screen.getByRole('button', { name: 'Hotel 2' }));

    expect(onSelect.mock.calls).toEqual([['hotel-2']]);
  });

  it('reports the selected pin to screen readers', () => {
    renderPhoneMap(options, { scene, selectedId: 'hotel-2' });

    expect(screen.getAllByRole('button', { name: 'Hotel 2', selected: true })).toHaveLength(1);
  });

  it('emphasises the selected dot', () => {
    renderPhoneMap(options, { scene, selectedId: 'ischgl' });

    expect(screen.getAllByTestId('map-selected-dot')).toHaveLength(1);
  });

  it('emphasises nothing when the selected dot leaves the scene', () => {
    const { updateProps } = renderPhoneMap(options, { scene, selectedId: 'ischgl' });

    updateProps({ scene: buildScene({ dots: [buildDot('solden')] }) });

    expect(screen.queryByTestId('map-selected-dot')).toBeNull();
  });
});
