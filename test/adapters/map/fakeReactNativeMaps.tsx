import { jest } from '@jest/globals';
import { useImperativeHandle, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Region } from 'react-native-maps';

// react-native-maps throws on import under Jest. These components expose its props and commands.

type FakeProps = ViewProps & { ref?: Ref<unknown> };

export const animateToRegion = jest.fn<(region: Region, durationMs: number) => void>();
export const redrawMarker = jest.fn();

export default function MapView({ ref, ...props }: FakeProps) {
  useImperativeHandle(ref, () => ({ animateToRegion }));
  return <View testID="native-map" {...props} />;
}

export function Marker({ ref, ...props }: FakeProps) {
  useImperativeHandle(ref, () => ({ redraw: redrawMarker }));
  return <View {...props} />;
}

export const Polyline = View;
