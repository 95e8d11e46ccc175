import { describe, expect, it } from '@jest/globals';
import { FIT_PADDING, MAX_ZOOM, MIN_ZOOM } from '../../../src/adapters/map/appearance';
import {
  fitCamera,
  getCameraTransform,
  projectPosition,
  zoomCamera,
} from '../../../src/adapters/phone/map/camera';
import { toWorldPoint } from '../../../src/adapters/phone/map/mercator';
import { fromRegion, toRegion } from '../../../src/adapters/phone/map/nativeCoordinates';
import { buildBounds } from './scenes';

const SIZE = { width: 400, height: 600 };
const ALPS = { southWest: { lat: 44, lon: 5 }, northEast: { lat: 48, lon: 16 } };
const ANDES = { southWest: { lat: -55, lon: -73 }, northEast: { lat: -32, lon: -68 } };

describe('the camera', () => {
  it('projects the Web Mercator latitude limit to the top of the world', () => {
    expect(toWorldPoint({ lat: 85.051129, lon: -180 })).toEqual({ x: 0, y: expect.closeTo(0, 6) });
  });

  it('fits wide bounds to the width', () => {
    const { x } = projectPosition(fitCamera(ALPS, SIZE), SIZE, ALPS.southWest);

    expect(x).toBeCloseTo(FIT_PADDING);
  });

  it('fits tall bounds to the height', () => {
    const { y } = projectPosition(fitCamera(ANDES, SIZE), SIZE, ANDES.northEast);

    expect(y).toBeCloseTo(FIT_PADDING);
  });

  it('fits a single position at the maximum zoom', () => {
    expect(fitCamera(buildBounds(0), SIZE).scale).toBe(256 * 2 ** MAX_ZOOM);
  });

  it('stops zooming out at the minimum zoom', () => {
    expect(zoomCamera(fitCamera(ALPS, SIZE), -30).scale).toBe(256 * 2 ** MIN_ZOOM);
  });

  it('is unchanged by conversion to a native region and back', () => {
    const camera = fitCamera(ANDES, SIZE);

    expect(fromRegion(toRegion(camera, SIZE), SIZE)).toEqual({
      center: { x: expect.closeTo(camera.center.x, 9), y: expect.closeTo(camera.center.y, 9) },
      scale: expect.closeTo(camera.scale),
    });
  });

  it('expresses a pan and zoom as an SVG transform', () => {
    const from = { center: { x: 0.5, y: 0.5 }, scale: 1000 };
    const to = { center: { x: 0.25, y: 0.5 }, scale: 2000 };

    expect(getCameraTransform(from, to, SIZE)).toBe('translate(300 -300) scale(2)');
  });
});
