import * as L from 'leaflet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import { MAX_ZOOM, MIN_ZOOM } from '../../map/appearance';

/** Exceeds Leaflet's 250 ms zoom transition. */
const DISPOSAL_DELAY_MS = 300;

type LeafletMapHandle = {
  hostRef: RefObject<HTMLDivElement | null>;
  /** `null` until the host first has a size. */
  map: L.Map | null;
  /**
   * `false` while the host has no size, as on a screen under another one, and during a zoom
   * transition, whose end would undo the move.
   */
  canMoveCamera: boolean;
};

/** Owns a Leaflet map that fills the element at `hostRef` and follows its size. */
export function useLeafletMap(isMotionReduced: boolean): LeafletMapHandle {
  const hostRef = useRef<HTMLDivElement>(null);
  const [sizedMap, setSizedMap] = useState<L.Map | null>(null);
  const [isVisible, setIsVisible] = useState(false);
  const [isZooming, setIsZooming] = useState(false);

  useEffect(() => {
    const container = document.createElement('div');
    container.setAttribute('role', 'group');
    hostRef.current?.append(container);
    const map = createMap(container, isMotionReduced);
    map.on({ zoomanim: () => setIsZooming(true), zoomend: () => setIsZooming(false) });

    const resizeObserver = new ResizeObserver(() => {
      const hasSize = container.clientWidth > 0 && container.clientHeight > 0;
      setIsVisible(hasSize);
      if (!hasSize) return;
      map.invalidateSize();
      setSizedMap(map);
    });
    resizeObserver.observe(container);

    return () => {
      resizeObserver.disconnect();
      container.remove();
      // `map.remove()` leaves a pending zoom transition or canvas redraw to run, which then throws.
      setTimeout(() => map.remove(), DISPOSAL_DELAY_MS);
    };
  }, [isMotionReduced]);

  return { hostRef, map: sizedMap, canMoveCamera: isVisible && !isZooming };
}

/** Leaflet has no option that disables pan animation. Every animated pan goes through `panBy`. */
class InstantPanMap extends L.Map {
  override panBy(offset: L.PointExpression, options?: L.PanOptions): this {
    return super.panBy(offset, { ...options, animate: false });
  }
}

function createMap(container: HTMLElement, isMotionReduced: boolean): L.Map {
  const options: L.MapOptions = {
    attributionControl: false,
    zoomControl: false,
    trackResize: false,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    // With whole zoom levels, fitted bounds can fill as little as half of the map.
    zoomSnap: 0.1,
    zoomAnimation: !isMotionReduced,
    fadeAnimation: !isMotionReduced,
    inertia: !isMotionReduced,
    bounceAtZoomLimits: !isMotionReduced,
    // Paths are redrawn only when a drag ends, so they are drawn well beyond the edges.
    renderer: L.svg({ padding: 1 }),
  };
  return isMotionReduced ? new InstantPanMap(container, options) : new L.Map(container, options);
}
