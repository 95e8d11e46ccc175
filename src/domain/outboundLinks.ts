import gcoord from 'gcoord';
import { addDays, countDaysBetween, type IsoDate } from './dates';
import type { Coordinates } from './geo';
import type { Resort } from './resort';
import type { Base, Lodging } from './surroundings';
import type { Party, Trip } from './trip';

const AMAP_PARAMETERS = { src: 'wheretoski', callnative: '1' };

export type OutboundLink = { url: string; provider: string };
export type BookingLink = OutboundLink & { isAffiliate: boolean };
export type BookingContext = {
  today: IsoDate;
  trip: Trip | null;
  party: Party;
  affiliateId: string | null;
};

function buildUrl(baseUrl: string, parameters: Record<string, string>): string {
  return `${baseUrl}?${new URLSearchParams(parameters).toString()}`;
}

/** Amap takes GCJ-02 coordinates, longitude first. */
function formatAmapPosition({ lat, lon }: Coordinates): string {
  const shifted = gcoord.transform([lon, lat], gcoord.WGS84, gcoord.GCJ02);
  return shifted.map((degrees) => degrees.toFixed(6)).join(',');
}

function getStayParameters(trip: Trip | null, today: IsoDate): Record<string, string> {
  if (trip === null || trip.nightCount === 0) return {};
  // The first night beyond those between the ski days is the night before the first ski day.
  const arrivesDayBefore =
    trip.from > today && trip.nightCount > countDaysBetween(trip.from, trip.to);
  const checkin = arrivesDayBefore ? addDays(trip.from, -1) : trip.from;
  return { checkin, checkout: addDays(checkin, trip.nightCount) };
}

/** Searches for `lodging` by name or, with `null`, for any place near `base`. */
export function buildBookingLink(
  { resort, base, lodging }: { resort: Resort; base: Base; lodging: Lodging | null },
  { today, trip, party, affiliateId }: BookingContext,
): BookingLink {
  if (resort.regionId === 'china') {
    const url = buildUrl('https://uri.amap.com/search', {
      keyword: lodging?.name ?? '酒店',
      center: formatAmapPosition((lodging ?? base).position),
      view: 'list',
      ...AMAP_PARAMETERS,
    });
    return { url, provider: 'Amap', isAffiliate: false };
  }

  const destination: Record<string, string> = lodging
    ? { ss: `${lodging.name}, ${base.villageName ?? resort.name}` }
    : { latitude: String(base.position.lat), longitude: String(base.position.lon) };
  const url = buildUrl('https://www.booking.com/searchresults.html', {
    ...destination,
    ...getStayParameters(trip, today),
    group_adults: String(party.skierCount),
    no_rooms: String(party.roomCount),
    group_children: '0',
    ...(affiliateId !== null && { aid: affiliateId }),
  });
  return { url, provider: 'Booking.com', isAffiliate: affiliateId !== null };
}

/** The link names the destination only, so it carries no user position. */
export function buildDirectionsUrl(resort: Resort, provider: 'apple' | 'google'): string {
  const [firstLift] = resort.baseLifts;
  if (resort.regionId === 'china') {
    return buildUrl('https://uri.amap.com/navigation', {
      from: '',
      to: `${formatAmapPosition(firstLift)},${resort.chineseName ?? resort.name}`,
      mode: 'car',
      ...AMAP_PARAMETERS,
    });
  }
  const destination = `${firstLift.lat},${firstLift.lon}`;
  return provider === 'apple'
    ? buildUrl('https://maps.apple.com/', { daddr: destination, dirflg: 'd' })
    : buildUrl('https://www.google.com/maps/dir/', { api: '1', destination });
}

export function buildPisteMapUrl({ center }: Resort): string {
  return `https://openskimap.org/#12/${center.lat}/${center.lon}`;
}

export function buildCameraSearchLink({ center }: Resort): OutboundLink {
  const viewport = `${center.lat.toFixed(3)},${center.lon.toFixed(3)},11`;
  return { url: `https://www.windy.com/-Webcams/webcams?${viewport}`, provider: 'Windy' };
}

export function buildAerialSearchLink(resort: Resort): OutboundLink {
  if (resort.regionId === 'china') {
    const keyword = `${resort.chineseName ?? resort.name} 航拍`;
    return { url: buildUrl('https://search.bilibili.com/all', { keyword }), provider: 'Bilibili' };
  }
  const parameters = { search_query: `${resort.name} ski drone` };
  return { url: buildUrl('https://www.youtube.com/results', parameters), provider: 'YouTube' };
}
