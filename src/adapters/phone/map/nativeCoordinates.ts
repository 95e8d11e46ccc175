import type { LatLng, Region } from 'react-native-maps';
import type { Coordinates } from '../../../domain/geo';
import type { Camera, Size } from './camera';
import { fromWorldPoint, toWorldPoint } from './mercator';

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function toRegion({ center, scale }: Camera, size: Size): Region {
  const halfHeight = size.height / 2 / scale;
  const north = fromWorldPoint({ x: center.x, y: center.y - halfHeight });
  const south = fromWorldPoint({ x: center.x, y: center.y + halfHeight });
  return {
    latitude: (north.lat + south.lat) / 2,
    longitude: north.lon,
    latitudeDelta: north.lat - south.lat,
    longitudeDelta: Math.min(size.width / scale, 1) * 360,
  };
}

export function fromRegion(region: Region, size: Size): Camera {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  const north = toWorldPoint({ lat: latitude + latitudeDelta / 2, lon: longitude });
  const south = toWorldPoint({ lat: latitude - latitudeDelta / 2, lon: longitude });
  return {
    center: { x: north.x, y: (north.y + south.y) / 2 },
    scale: (size.width * 360) / longitudeDelta,
  };
}
