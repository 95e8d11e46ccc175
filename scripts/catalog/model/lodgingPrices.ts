// docs/lodging-prices.md derives the constants and gives the measured fit.
import sortBy from 'lodash/sortBy';
import { getDistanceM } from '../../../src/domain/geo';
import { convertMoney, type ExchangeRates, type Money } from '../../../src/domain/money';
import type { LodgingEstimate } from '../../../src/domain/resort';
import type { Lodging, LodgingType, Surroundings } from '../../../src/domain/surroundings';
import type { ResortRows } from '../tables/joinResorts';
import { getLocalCurrency } from './currencies';
import { getMedian } from './median';

export const TICKET_ELASTICITY = 0.5;
export const FACTOR_PER_STAR = 1.4;
/** An area's level is the price of a hotel with this many stars. Unrated places count as such. */
export const REFERENCE_STARS = 3;

const FACTOR_BY_TYPE: Record<LodgingType, number> = {
  hotel: 1,
  chalet: 1.1,
  apartment: 0.85,
  hostel: 0.45,
};

const NEAREST_PLACE_COUNT = 5;

/** Rounds to tens and to two significant digits, so that no price looks like a quote. */
function roundCoarsely({ amount, currency }: Money): Money {
  const tens = Math.max(1, Math.round(amount / 10));
  return { amount: Number(tens.toPrecision(2)) * 10, currency };
}

/** The unrounded nightly price of a reference hotel at the resort, in the local currency. */
export function getAreaLevel(
  { resort, area, lodgingPriceLevel: level }: ResortRows,
  ticketPriceRatio: number,
  rates: ExchangeRates,
): Money {
  if (!level) throw new Error(`Resort "${resort.id}" has no lodging price level`);
  // A resort's own level already reflects how expensive the resort is.
  const scale = level.resort_id === null ? ticketPriceRatio ** TICKET_ELASTICITY : 1;
  const price = { amount: level.price * level.adjustment * scale, currency: level.currency };
  return convertMoney(price, getLocalCurrency({ resort, area }), rates);
}

export function estimateNightlyPrice(
  { type, stars }: Pick<Lodging, 'type' | 'stars'>,
  areaLevel: Money,
): Money {
  const starFactor = FACTOR_PER_STAR ** ((stars ?? REFERENCE_STARS) - REFERENCE_STARS);
  const amount = areaLevel.amount * starFactor * FACTOR_BY_TYPE[type];
  return roundCoarsely({ amount, currency: areaLevel.currency });
}

export function estimateResortLodging(
  bases: Surroundings['bases'],
  areaLevel: Money,
  isSurveyed: boolean,
): LodgingEstimate | null {
  const places = bases.flatMap((base) => base.lodgings);
  if (!isSurveyed && places.length < NEAREST_PLACE_COUNT) {
    return { nightly: roundCoarsely(areaLevel), basis: 'area' };
  }
  if (places.length === 0) return null;

  const firstLift = bases[0].position;
  const amounts = sortBy(places, (place) => getDistanceM(firstLift, place.position))
    .slice(0, NEAREST_PLACE_COUNT)
    .map((place) => place.nightly.amount);
  return {
    nightly: { amount: getMedian(amounts), currency: areaLevel.currency },
    basis: 'nearest',
  };
}
