import { jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FIT_PADDING } from '../../../src/adapters/map/appearance';
import { createPhoneMap } from '../../../src/adapters/phone/map/createPhoneMap';
import type { MapProps } from '../../../src/ports';
import { buildScene } from './scenes';

/** At this size the default scene, which is 2 km wide, has a scale of 10 m per point. */
export const MAP_SIZE = 200 + 2 * FIT_PADDING;

export function resizeMap(width: number, height: number) {
  fireEvent(screen.getByTestId('map'), 'layout', { nativeEvent: { layout: { width, height } } });
}

export function renderPhoneMap(
  options: { canMountNativeMap: boolean },
  overrides: Partial<MapProps> = {},
) {
  const PhoneMap = createPhoneMap(options);
  const onSelect = jest.fn();
  const props: MapProps = {
    scene: buildScene(),
    selectedId: null,
    onSelect,
    isDark: false,
    isMotionReduced: false,
    colors: {
      background: '#F3F6FA',
      surface: '#FFFFFF',
      text: '#10233B',
      ring: '#1462D6',
      lift: '#586A80',
    },
    labels: { map: 'Map', zoomIn: 'Zoom in', zoomOut: 'Zoom out' },
    ...overrides,
  };
  render(<PhoneMap {...props} />);
  resizeMap(MAP_SIZE, MAP_SIZE);

  return {
    onSelect,
    updateProps: (changes: Partial<MapProps>) =>
      screen.rerender(<PhoneMap {...props} {...changes} />),
  };
}
