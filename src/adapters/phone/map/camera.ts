import clamp from 'lodash/clamp';
import type { Coordinates } from '../../../domain/geo';
import type { MapBounds } from '../../../domain/mapScene';
import { FIT_PADDING, MAX_ZOOM, MIN_ZOOM, VISIBILITY_MARGIN } from '../../map/appearance';
import type { Point } from '../../map/point';
import { toWorldPoint, type WorldPoint } from './mercator';

export type Size = { width: number; height: number };

export type Camera = {
  center: WorldPoint;
  /** The width of the whole world in points. */
  scale: number;
};

/** One step of a pan or pinch: the content at `from` moves to `to` and grows by `scaleFactor`. */
export type CameraMove = { from: Point; to: Point; scaleFactor: number };

const SCALE_AT_ZOOM_0 = 256;

function clampScale(scale: number): number {
  return clamp(scale, SCALE_AT_ZOOM_0 * 2 ** MIN_ZOOM, SCALE_AT_ZOOM_0 * 2 ** MAX_ZOOM);
}

export function projectPosition(camera: Camera, size: Size, position: Coordinates): Point {
  const { x, y } = toWorldPoint(position);
  return {
    x: (x - camera.center.x) * camera.scale + size.width / 2,
    y: (y - camera.center.y) * camera.scale + size.height / 2,
  };
}

export function fitCamera(bounds: MapBounds, size: Size): Camera {
  const { x: left, y: bottom } = toWorldPoint(bounds.southWest);
  const { x: right, y: top } = toWorldPoint(bounds.northEast);
  const horizontalScale = (size.width - 2 * FIT_PADDING) / (right - left);
  const verticalScale = (size.height - 2 * FIT_PADDING) / (bottom - top);
  return {
    center: { x: (left + right) / 2, y: (top + bottom) / 2 },
    scale: clampScale(Math.min(horizontalScale, verticalScale)),
  };
}

export function zoomCamera(camera: Camera, zoomDelta: number): Camera {
  return { ...camera, scale: clampScale(camera.scale * 2 ** zoomDelta) };
}

export function moveCamera(camera: Camera, size: Size, move: CameraMove): Camera {
  const scale = clampScale(camera.scale * move.scaleFactor);
  const anchor: WorldPoint = {
    x: camera.center.x + (move.from.x - size.width / 2) / camera.scale,
    y: camera.center.y + (move.from.y - size.height / 2) / camera.scale,
  };
  return {
    center: {
      x: anchor.x - (move.to.x - size.width / 2) / scale,
      y: anchor.y - (move.to.y - size.height / 2) / scale,
    },
    scale,
  };
}

export function centerCamera(camera: Camera, position: Coordinates): Camera {
  return { ...camera, center: toWorldPoint(position) };
}

export function isPositionVisible(camera: Camera, size: Size, position: Coordinates): boolean {
  const { x, y } = projectPosition(camera, size, position);
  const nearestEdgeDistance = Math.min(x, y, size.width - x, size.height - y);
  return nearestEdgeDistance >= VISIBILITY_MARGIN;
}

/** Returns the SVG transform that shows content projected with `from` as it looks from `to`. */
export function getCameraTransform(from: Camera, to: Camera, size: Size): string {
  const scaleFactor = to.scale / from.scale;
  const x = (from.center.x - to.center.x) * to.scale + ((1 - scaleFactor) * size.width) / 2;
  const y = (from.center.y - to.center.y) * to.scale + ((1 - scaleFactor) * size.height) / 2;
  return `translate(${x} ${y}) scale(${scaleFactor})`;
}
