import type { LatLngTuple } from 'leaflet';
import type { Coordinates } from '../../../domain/geo';

export function toLatLng({ lat, lon }: Coordinates): LatLngTuple {
  return [lat, lon];
}
