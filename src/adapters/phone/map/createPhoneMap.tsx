import { useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapProps } from '../../../ports';
import type { Size } from './camera';
import { NativeMap } from './NativeMap';
import { SvgMap } from './SvgMap';

type PhoneMapOptions = {
  /** `false` in an Android build without a Google Maps key, where the native map crashes. */
  canMountNativeMap: boolean;
};

/** Creates the phone's map: the native map where it can show tiles, and an SVG map elsewhere. */
export function createPhoneMap({ canMountNativeMap }: PhoneMapOptions): ComponentType<MapProps> {
  return function ConfiguredPhoneMap(props: MapProps): ReactElement {
    return <PhoneMap {...props} canMountNativeMap={canMountNativeMap} />;
  };
}

function PhoneMap({ canMountNativeMap, ...props }: MapProps & PhoneMapOptions): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const Renderer = canMountNativeMap && props.scene.showsTiles ? NativeMap : SvgMap;

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden map keeps its last size, because no bounds fit into an empty viewport.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="map"
      onLayout={handleLayout}
      style={[styles.container, { backgroundColor: props.colors.background }]}
    >
      {size && <Renderer {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
