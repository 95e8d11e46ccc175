import type { ReactElement } from 'react';
import { Circle, G, Line } from 'react-native-svg';
import type { MapProps } from '../../../ports';
import {
  DOT_OUTLINE_WIDTH,
  DOT_RADIUS,
  LIFT_STROKE_WIDTH,
  RING_DASH_PATTERN,
  RING_FILL_OPACITY,
  RING_STROKE_WIDTH,
} from '../../map/appearance';
import { getPointDistance } from '../../map/point';
import { getRingLabelPosition } from '../../map/rings';
import { projectPosition, type Camera, type Size } from './camera';

type Props = Pick<MapProps, 'scene' | 'colors'> & { camera: Camera; size: Size };

/** The rings, lifts and dots of the SVG map. */
export function SvgMapShapes({ scene, colors, camera, size }: Props): ReactElement {
  return (
    <>
      <G
        fill={colors.ring}
        fillOpacity={RING_FILL_OPACITY}
        stroke={colors.ring}
        strokeWidth={RING_STROKE_WIDTH}
        strokeDasharray={RING_DASH_PATTERN}
      >
        {scene.rings.map((ring) => {
          const center = projectPosition(camera, size, ring.center);
          const edge = projectPosition(camera, size, getRingLabelPosition(ring));
          const radius = getPointDistance(center, edge);
          return (
            <Circle key={ring.radiusM} testID="map-ring" cx={center.x} cy={center.y} r={radius} />
          );
        })}
      </G>
      <G stroke={colors.lift} strokeWidth={LIFT_STROKE_WIDTH} strokeLinecap="round">
        {scene.lifts.map(([bottom, top], index) => {
          const from = projectPosition(camera, size, bottom);
          const to = projectPosition(camera, size, top);
          return <Line key={index} testID="map-lift" x1={from.x} y1={from.y} x2={to.x} y2={to.y} />;
        })}
      </G>
      <G stroke={colors.surface} strokeWidth={DOT_OUTLINE_WIDTH}>
        {scene.dots.map((dot) => {
          const { x, y } = projectPosition(camera, size, dot.position);
          return (
            <Circle key={dot.id} testID="map-dot" cx={x} cy={y} r={DOT_RADIUS} fill={dot.color} />
          );
        })}
      </G>
    </>
  );
}
