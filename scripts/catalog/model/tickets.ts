import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { convertMoney, type ExchangeRates, type Money } from '../../../src/domain/money';
import type { Ticket } from '../../../src/domain/resort';
import type { ResortRows } from '../tables/joinResorts';
import type { Row } from '../tables/schema';
import { getAreaSize } from './areaSize';
import { getLocalCurrency } from './currencies';
import { getMedian } from './median';

export type TicketModel = {
  getTicket(rows: ResortRows): Ticket;
  /** The resort's ticket price divided by the median of its country. */
  getPriceRatio(rows: ResortRows): number;
};

type Peer = { id: string; logSize: number; priceEur: number };

const SIMILAR_RESORT_COUNT = 5;
/** A country with fewer observed prices borrows its region's. */
const MIN_COUNTRY_PRICE_COUNT = 3;

/** Rounds to whole units and three significant digits, since the amount was never a list price. */
function estimateLocalPrice(priceEur: number, currency: string, rates: ExchangeRates): Money {
  const { amount } = convertMoney({ amount: priceEur, currency: 'EUR' }, currency, rates);
  return { amount: Number(Math.round(amount).toPrecision(3)), currency };
}

function selectSimilarPeers(peers: Peer[], area: Row<'skiAreas'>): Peer[] {
  // Unmapped pistes mean an unknown size, not a small one.
  if (!area.piste_km) return peers;
  const logSize = Math.log1p(getAreaSize(area));
  const bySimilarity = sortBy(peers, (peer) => Math.abs(peer.logSize - logSize), 'id');
  return bySimilarity.slice(0, SIMILAR_RESORT_COUNT);
}

export function createTicketModel(
  resorts: ResortRows[],
  rates: ExchangeRates,
  historicalRates: Row<'historicalRates'>[],
): TicketModel {
  /** Where the month has a historical rate, the price keeps the euro value that it had then. */
  function getObservedPrice({ price, currency, date }: Row<'tickets'>): Money {
    const rate = historicalRates.find((row) => row.currency === currency && row.date === date);
    return rate
      ? estimateLocalPrice(price / rate.per_euro, currency, rates)
      : { amount: price, currency };
  }

  const allPeers = resorts.flatMap(({ resort, area, ticket }) => {
    if (!ticket) return [];
    return {
      id: resort.id,
      regionId: resort.region,
      countryCode: area.country_code,
      logSize: Math.log1p(getAreaSize(area)),
      priceEur: convertMoney(getObservedPrice(ticket), 'EUR', rates).amount,
    };
  });
  const peersByCountry = groupBy(allPeers, 'countryCode');
  const peersByRegion = groupBy(allPeers, 'regionId');
  const getMedianEur = memoize((peers: Peer[]) => getMedian(peers.map((peer) => peer.priceEur)));

  function getPeers({ resort, area }: ResortRows): Peer[] {
    const countryPeers = peersByCountry[area.country_code] ?? [];
    if (countryPeers.length >= MIN_COUNTRY_PRICE_COUNT) return countryPeers;
    return peersByRegion[resort.region] ?? [];
  }

  function getTicket(rows: ResortRows): Ticket {
    const { area, ticket } = rows;
    if (ticket) return { price: getObservedPrice(ticket), observedMonth: ticket.date };

    const priceEur = getMedianEur(selectSimilarPeers(getPeers(rows), area));
    const currency = getLocalCurrency(rows);
    return { price: estimateLocalPrice(priceEur, currency, rates), observedMonth: null };
  }

  function getPriceRatio(rows: ResortRows): number {
    return convertMoney(getTicket(rows).price, 'EUR', rates).amount / getMedianEur(getPeers(rows));
  }

  return { getTicket, getPriceRatio };
}
