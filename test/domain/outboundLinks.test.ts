import { getDistanceM } from '../../src/domain/geo';
import { isHttpUrl } from '../../src/domain/httpUrl';
import {
  buildAerialSearchLink,
  buildBookingLink,
  buildDirectionsUrl,
} from '../../src/domain/outboundLinks';
import { buildResort, FRIDAY, SATURDAY, SUNDAY, TODAY } from '../support/builders';

const position = { lat: 40.96, lon: 115.4 };
const base = { position, liftName: null, villageName: 'Village', lodgings: [] };
const chineseResort = buildResort({ regionId: 'china', chineseName: '测试', center: position });

function getBookingQuery({ lodging = null, ...context } = {}) {
  const { url } = buildBookingLink(
    { resort: buildResort(), base, lodging },
    {
      today: TODAY,
      trip: null,
      party: { skierCount: 3, roomCount: 2 },
      affiliateId: null,
      ...context,
    },
  );
  return Object.fromEntries(new URL(url).searchParams);
}

describe('a booking link', () => {
  it('carries the dates and the party', () => {
    const trip = { from: SATURDAY, to: SUNDAY, nightCount: 1 };
    expect(getBookingQuery({ trip })).toMatchObject({
      checkin: SATURDAY,
      checkout: SUNDAY,
      group_adults: '3',
      no_rooms: '2',
    });
  });

  it('books an extra night before the first ski day', () => {
    const trip = { from: SATURDAY, to: SUNDAY, nightCount: 2 };
    expect(getBookingQuery({ trip })).toMatchObject({ checkin: FRIDAY, checkout: SUNDAY });
  });

  it('keeps a name as text', () => {
    const query = getBookingQuery({ lodging: { name: 'B&B #1 &aid=9', position } });
    expect(query.ss).toBe('B&B #1 &aid=9, Village');
    expect(query.aid).toBeUndefined();
  });

  it('carries the affiliate ID when one is set', () => {
    expect(getBookingQuery({ affiliateId: '123' }).aid).toBe('123');
  });
});

it('gives Amap GCJ-02 coordinates, longitude first', () => {
  const [lon, lat] = new URL(buildDirectionsUrl(chineseResort, 'google')).searchParams
    .get('to')
    .split(',');
  const shiftM = getDistanceM(position, { lat: Number(lat), lon: Number(lon) });
  expect(shiftM).toBeGreaterThan(300);
  expect(shiftM).toBeLessThan(700);
});

it('searches Bilibili by the Chinese name for aerial videos in China', () => {
  const url = new URL(buildAerialSearchLink(chineseResort).url);
  expect([url.hostname, url.searchParams.get('keyword')]).toEqual([
    'search.bilibili.com',
    '测试 航拍',
  ]);
});

it.each(['javascript:alert(1)', 'file:///notes.txt', 'tel:1', ' https://example.com'])(
  'refuses to open %s',
  (url) => {
    expect(isHttpUrl(url)).toBe(false);
  },
);
