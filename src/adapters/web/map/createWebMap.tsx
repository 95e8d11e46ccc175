import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapProps } from '../../../ports';
import type { TileSettings } from './BaseMap';

const LeafletMap = lazy(async () => ({ default: (await import('./LeafletMap')).LeafletMap }));

/** Creates the browser's map. Leaflet is downloaded when the first map mounts. */
export function createWebMap(tileSettings: TileSettings): ComponentType<MapProps> {
  return function WebMap(props: MapProps): ReactElement {
    return (
      <View style={[styles.container, { backgroundColor: props.colors.background }]}>
        <Suspense>
          <LeafletMap
            // Leaflet reads its animation options only at construction.
            key={String(props.isMotionReduced)}
            {...props}
            tileSettings={tileSettings}
          />
        </Suspense>
      </View>
    );
  };
}

const styles = StyleSheet.create({
  // Isolation keeps the z-indexes of Leaflet's panes from competing with the screen's overlays.
  container: { flex: 1, isolation: 'isolate' },
});
