import { convertMoney, type ExchangeRates, type Money } from './money';
import type { MeasuredResort } from './scoring/measureResort';
import type { Party, Trip } from './trip';

/** "Now" is costed as one ski day with one night. */
const NOW_NIGHT_COUNT = 1;

export type TripCost = {
  tickets: Money;
  /** `null` where nights are needed but the resort lists no lodging. */
  lodging: Money | null;
  total: Money;
};

export type CostContext = {
  trip: Trip | null;
  party: Party;
  currency: string;
  rates: ExchangeRates;
};

export function getNightCount(trip: Trip | null): number {
  return trip?.nightCount ?? NOW_NIGHT_COUNT;
}

export function estimateTripCost(
  { resort, paidDayCount }: MeasuredResort,
  { trip, party, currency, rates }: CostContext,
): TripCost {
  function multiplyPrice(price: Money, quantity: number): Money {
    return { amount: convertMoney(price, currency, rates).amount * quantity, currency };
  }

  const tickets = multiplyPrice(resort.ticket.price, party.skierCount * paidDayCount);
  const roomNightCount = party.roomCount * getNightCount(trip);
  const lodging =
    roomNightCount === 0
      ? { amount: 0, currency }
      : resort.lodging && multiplyPrice(resort.lodging.nightly, roomNightCount);
  return { tickets, lodging, total: { amount: tickets.amount + (lodging?.amount ?? 0), currency } };
}
