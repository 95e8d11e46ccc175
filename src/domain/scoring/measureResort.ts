import type { Conditions } from '../conditions';
import { getDateAtOffset, type IsoDate } from '../dates';
import { getDistanceM, type Coordinates } from '../geo';
import { convertMoney, type ExchangeRates, type Money } from '../money';
import { countPaidDays, listPassCoverage, type PassCoverage } from '../passes';
import type { Pass, Resort } from '../resort';
import { isInSeason } from '../season';
import { getOutlook, type Outlook, type When } from './outlook';

const SECONDS_PER_DEGREE_OF_LONGITUDE = 240;

export type MeasureContext = When & {
  /** The dates of `trip`, listed once for all resorts. */
  tripDates: readonly IsoDate[] | null;
  origin: Coordinates | null;
  heldPasses: readonly Pass[];
  rates: ExchangeRates;
};

/** A resort's raw values. None of them depends on another resort. */
export type MeasuredResort = {
  resort: Resort;
  /** The current date at the resort. */
  today: IsoDate;
  outlook: Outlook | null;
  isInSeason: boolean;
  passCoverage: PassCoverage[];
  skiDayCount: number;
  paidDayCount: number;
  /** The ticket price in Now. On a trip, the mean cost of a ski day after pass coverage. */
  dailyTicket: Money;
  dailyTicketEur: number;
  nightlyLodgingEur: number | null;
  distanceKm: number | null;
};

function getResortDate(resort: Resort, conditions: Conditions | undefined, nowMs: number): IsoDate {
  // Solar time approximates the time zone until a forecast supplies the real offset.
  const solarOffsetSeconds = Math.round(resort.center.lon * SECONDS_PER_DEGREE_OF_LONGITUDE);
  return getDateAtOffset(nowMs, conditions?.utcOffsetSeconds ?? solarOffsetSeconds);
}

function getResortDistanceKm(resort: Resort, origin: Coordinates): number {
  const points = [resort.center, ...resort.baseLifts];
  return Math.min(...points.map((point) => getDistanceM(origin, point))) / 1000;
}

export function measureResort(
  resort: Resort,
  conditions: Conditions | undefined,
  context: MeasureContext,
): MeasuredResort {
  const { nowMs, tripDates, origin, heldPasses, rates } = context;
  const today = getResortDate(resort, conditions, nowMs);
  const skiDates = tripDates ?? [today];
  const passCoverage = listPassCoverage(resort, heldPasses, skiDates);
  const paidDayCount = countPaidDays(passCoverage, skiDates);
  const paidFraction = tripDates === null ? 1 : paidDayCount / tripDates.length;
  const { price } = resort.ticket;
  const dailyTicket = { ...price, amount: price.amount * paidFraction };

  return {
    resort,
    today,
    outlook: conditions ? getOutlook(resort, conditions, today, context) : null,
    isInSeason: skiDates.some((date) => isInSeason(resort, date)),
    passCoverage,
    skiDayCount: skiDates.length,
    paidDayCount,
    dailyTicket,
    dailyTicketEur: convertMoney(dailyTicket, 'EUR', rates).amount,
    nightlyLodgingEur: resort.lodging && convertMoney(resort.lodging.nightly, 'EUR', rates).amount,
    distanceKm: origin && getResortDistanceKm(resort, origin),
  };
}
