import meanBy from 'lodash/meanBy';
import { useRef, type RefObject } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers, View } from 'react-native';
import { getPointDistance, type Point } from '../../map/point';
import type { CameraMove } from './camera';

/** A touch that moves further than this many points is a drag and not a tap. */
const TOUCH_SLOP = 8;

type GestureCallbacks = {
  onMove: (move: CameraMove) => void;
  onMoveEnd: () => void;
  onTap: (point: Point) => void;
};

/** The touches of one event, in page coordinates. */
type TouchSample = {
  touchCount: number;
  centroid: Point;
  /** Mean distance of the touches from `centroid`. */
  spread: number;
};

/** Returns the responder props that recognise pan, pinch and tap on the view at `viewRef`. */
export function useMapGestures(
  viewRef: RefObject<View | null>,
  { onMove, onMoveEnd, onTap }: GestureCallbacks,
): GestureResponderHandlers {
  const viewOriginRef = useRef<Point>({ x: 0, y: 0 });
  const lastSampleRef = useRef<TouchSample>({ touchCount: 0, centroid: { x: 0, y: 0 }, spread: 0 });
  const isMovingRef = useRef(false);

  // An event's `locationX` is relative to the touched child, which may be a pin.
  function toViewPoint({ x, y }: Point): Point {
    return { x: x - viewOriginRef.current.x, y: y - viewOriginRef.current.y };
  }

  function isPanOrPinch({ touchCount, centroid }: TouchSample): boolean {
    return (
      touchCount > 1 || getPointDistance(lastSampleRef.current.centroid, centroid) > TOUCH_SLOP
    );
  }

  function endMove(): void {
    isMovingRef.current = false;
    onMoveEnd();
  }

  return {
    // The capture phase also reports the touches that start on a pin.
    onStartShouldSetResponderCapture(event) {
      lastSampleRef.current = sampleTouches(event);
      return isPanOrPinch(lastSampleRef.current);
    },
    onStartShouldSetResponder: () => true,
    onMoveShouldSetResponder: (event) => isPanOrPinch(sampleTouches(event)),
    onResponderTerminationRequest: () => false,
    onResponderGrant() {
      viewRef.current?.measure((_x, _y, _width, _height, pageX, pageY) => {
        viewOriginRef.current = { x: pageX, y: pageY };
      });
      // On Android, `true` prevents a native scroll view from intercepting the gesture.
      return true;
    },
    onResponderStart(event) {
      lastSampleRef.current = sampleTouches(event);
      if (lastSampleRef.current.touchCount > 1) isMovingRef.current = true;
    },
    onResponderMove(event) {
      const previous = lastSampleRef.current;
      const current = sampleTouches(event);
      if (!isMovingRef.current && !isPanOrPinch(current)) return;
      isMovingRef.current = true;
      lastSampleRef.current = current;

      // Adding or lifting a finger shifts the centroid although nothing has moved.
      if (current.touchCount !== previous.touchCount) return;
      onMove({
        from: toViewPoint(previous.centroid),
        to: toViewPoint(current.centroid),
        scaleFactor: previous.spread > 0 ? current.spread / previous.spread : 1,
      });
    },
    onResponderRelease() {
      if (isMovingRef.current) endMove();
      else onTap(toViewPoint(lastSampleRef.current.centroid));
    },
    onResponderTerminate: endMove,
  };
}

function sampleTouches(event: GestureResponderEvent): TouchSample {
  const points = event.nativeEvent.touches.map(({ pageX, pageY }) => ({ x: pageX, y: pageY }));
  const centroid = { x: meanBy(points, 'x'), y: meanBy(points, 'y') };
  const spread = meanBy(points, (point) => getPointDistance(centroid, point));
  return { touchCount: points.length, centroid, spread };
}
