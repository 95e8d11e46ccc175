import sortBy from 'lodash/sortBy';
import type { MapPin } from '../../domain/mapScene';

/** Returns `pins` from bottom to top: descending numbers, the lift pin, then the selected pin. */
export function sortPinsByZOrder(pins: readonly MapPin[], selectedId: string | null): MapPin[] {
  return sortBy(pins, [(pin) => pin.id === selectedId, (pin) => -(pin.number ?? 0)]);
}
