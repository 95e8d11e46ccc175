import round from 'lodash/round';
import type { Coordinates } from '../../../src/domain/geo';

/** The precision of upstream positions in the tables, about 1 m. */
export const TABLE_DECIMAL_COUNT = 5;

/** Four decimals resolve about 10 m, and three about 100 m. */
export function roundCoordinates({ lat, lon }: Coordinates, decimalCount = 4): Coordinates {
  return { lat: round(lat, decimalCount), lon: round(lon, decimalCount) };
}
