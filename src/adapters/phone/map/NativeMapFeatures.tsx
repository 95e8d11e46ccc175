import sortBy from 'lodash/sortBy';
import { Fragment, type ReactElement } from 'react';
import { Polyline } from 'react-native-maps';
import type { MapProps } from '../../../ports';
import { LIFT_STROKE_WIDTH } from '../../map/appearance';
import { sortPinsByZOrder } from '../../map/pinOrder';
import { PinSymbol } from '../../map/PinSymbol';
import { SelectedDotSymbol } from '../../map/SelectedDotSymbol';
import { toLatLng } from './nativeCoordinates';
import { CenteredMarker, DotMarker, PinMarker } from './NativeMarkers';
import { NativeRing } from './NativeRing';

type Props = Pick<MapProps, 'scene' | 'selectedId' | 'onSelect' | 'colors'>;

/**
 * The children of the native map, keyed so that new ones are only ever appended.
 *
 * On Android, react-native-maps 1.27 loses track of its features when a child is inserted before
 * another, and the New Architecture reinserts a child whose `zIndex` changes. So no `zIndex`
 * changes, dots are reused by index, and the selection is an additional, last marker.
 */
export function NativeMapFeatures({ scene, selectedId, onSelect, colors }: Props): ReactElement {
  const { lifts, rings, pins, dots } = scene;
  const selectedPin = pins.find((pin) => pin.id === selectedId);
  const selectedDot = dots.find((dot) => dot.id === selectedId);
  const firstDotZIndex = pins.length + 1;
  const selectionZIndex = firstDotZIndex + dots.length;

  return (
    <Fragment key={JSON.stringify([lifts, rings, pins, colors])}>
      {rings.map((ring) => (
        <NativeRing key={ring.radiusM} ring={ring} colors={colors} />
      ))}
      {lifts.map((lift, index) => (
        <Polyline
          key={index}
          testID="map-lift"
          coordinates={lift.map(toLatLng)}
          strokeColor={colors.lift}
          strokeWidth={LIFT_STROKE_WIDTH}
        />
      ))}
      {sortPinsByZOrder(pins, null).map((pin, index) => (
        <PinMarker
          key={pin.id}
          pin={pin}
          isSelected={pin.id === selectedId}
          zIndex={index + 1}
          colors={colors}
          onSelect={onSelect}
        />
      ))}
      {/* A fixed order lets a re-rank recolour the markers instead of moving them. */}
      {sortBy(dots, 'id').map((dot, index) => (
        <DotMarker
          key={index}
          dot={dot}
          zIndex={firstDotZIndex + dots.indexOf(dot)}
          colors={colors}
          onSelect={onSelect}
        />
      ))}
      <Fragment key={JSON.stringify([selectedId, selectedDot?.color, selectionZIndex])}>
        {selectedPin && (
          <CenteredMarker
            testID="map-selected-pin"
            position={selectedPin.position}
            zIndex={selectionZIndex}
            accessibilityElementsHidden
            importantForAccessibility="no-hide-descendants"
            onPress={() => onSelect(selectedPin.id)}
          >
            <PinSymbol pin={selectedPin} isSelected colors={colors} />
          </CenteredMarker>
        )}
        {selectedDot && (
          <CenteredMarker position={selectedDot.position} zIndex={selectionZIndex}>
            <SelectedDotSymbol dot={selectedDot} colors={colors} />
          </CenteredMarker>
        )}
      </Fragment>
    </Fragment>
  );
}
