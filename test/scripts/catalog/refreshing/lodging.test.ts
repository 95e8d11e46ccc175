import range from 'lodash/range';
import { refreshLodging } from '../../../../scripts/catalog/refreshing/lodging/refreshLodging';
import { createResortRows, offsetNorth } from '../syntheticTables';
import { sendJson, startServer } from './loopbackServer';
import { createDirectories, runInProcess } from './refreshRunner';
import { createHotel, createOverpassBody } from './syntheticResponses';

const US_POSITION = { lat: 40, lon: -106 };
const US_ROW = { resort_id: 'test-peak', ...US_POSITION };
const TWO_REGIONS = {
  resorts: [{}, { id: 'test-peak', region: 'north-america' }],
  skiAreas: [{}, { ...US_ROW, country_code: 'US', summit_lat: 40, summit_lon: -106 }],
  baseLifts: [{}, US_ROW],
  tickets: [{}, US_ROW],
  rates: [{}, { currency: 'USD' }],
  lodgingPriceLevels: [{}, { country_code: 'US' }],
};

/** Each item of `responses` is the elements of one response. */
async function refreshWith(responses, overrides, regionIds) {
  const server = await startServer(
    ...responses.map((elements) => sendJson(createOverpassBody(elements))),
  );
  const result = await runInProcess(
    refreshLodging,
    server,
    createDirectories(overrides),
    regionIds,
  );
  return { ...result, requests: server.requests };
}

describe('the lodging refresh on synthetic tables', () => {
  test('replaces the rows of older sources', async () => {
    const tags = { tourism: 'guest_house', stars: '3S', 'contact:website': 'www.example.com' };
    const { tables } = await refreshWith([[createHotel(1, { tags })]], { lodging: [{}] });
    expect(tables.lodging).toMatchObject([
      {
        name: 'Hotel 1',
        type: 'hotel',
        stars: 3,
        website: 'https://www.example.com',
        source_id: 'node/1',
        source: 'overpass',
        date: '2027-01-05',
      },
    ]);
  });

  test('marks the resort as surveyed', async () => {
    const { tables } = await refreshWith([[createHotel(1)]]);
    expect(tables.lodgingSurveys).toMatchObject([
      { resort_id: 'testberg', source: 'overpass', date: '2027-01-05' },
    ]);
  });

  test('prints its progress and the changes', async () => {
    const { output } = await refreshWith([[createHotel(1), createHotel(2)]], { lodging: [{}] });
    expect(output).toContain('[1/1] testberg');
    expect(output).toContain('lodging.csv: 1 -> 2 rows\n  testberg: 2 added, 1 removed');
  });

  test('posts one bounding box around all base lifts, with its own User-Agent', async () => {
    const baseLifts = [{}, { rank: 2, lat: 47.1 }];
    const { requests } = await refreshWith([[createHotel(1)]], { baseLifts });
    expect(requests).toMatchObject([
      {
        method: 'POST',
        headers: { 'user-agent': expect.stringContaining('SkiResortComparison') },
        query: expect.stringMatching(/\(46\.95\d+,10\.93\d+,47\.14\d+,11\.06\d+\);out center/),
      },
    ]);
  });

  test('reads the center of a way and skips a way without one', async () => {
    const way = { type: 'way', lat: undefined, lon: undefined };
    const center = { lat: 47.001, lon: 11 };
    const { tables } = await refreshWith([
      [createHotel(1, { ...way, center }), createHotel(2, way)],
    ]);
    expect(tables.lodging).toMatchObject([{ source_id: 'way/1', ...center }]);
  });

  test('lists a hotel once if it is mapped twice', async () => {
    const duplicate = createHotel(2, { tags: { name: 'HOTEL  1' } });
    const { tables } = await refreshWith([[createHotel(1), duplicate]]);
    expect(tables.lodging).toMatchObject([{ source_id: 'node/1' }]);
  });

  test('keeps the nearest 36 places of each base', async () => {
    const baseLifts = [{}, { rank: 2, ...offsetNorth(4000) }];
    const hotels = [...range(1, 51), 500].map((id) => createHotel(id));
    const { tables } = await refreshWith([hotels], { baseLifts });
    const expectedIds = [...range(1, 37), 500].map((id) => `node/${id}`);
    expect(new Set(tables.lodging.map((row) => row.source_id))).toEqual(new Set(expectedIds));
  });

  test('widens the search outside the Alps if fewer than five places are near', async () => {
    const farHotel = createHotel(1, offsetNorth(20_000, US_POSITION));
    const { tables, requests } = await refreshWith([[], [farHotel]], TWO_REGIONS, [
      'north-america',
    ]);
    expect(requests[1].query).toContain('(39.73');
    expect(tables.lodging).toMatchObject([{ resort_id: 'test-peak', name: 'Hotel 1' }]);
  });

  test('keeps the rows of other regions', async () => {
    const overrides = { ...TWO_REGIONS, lodging: [US_ROW] };
    const { tables, requests } = await refreshWith([[createHotel(1)]], overrides, ['alps']);
    expect(requests).toHaveLength(1);
    expect(tables.lodging).toMatchObject([{ ...US_ROW, source: 'synthetic' }, { name: 'Hotel 1' }]);
  });

  describe('with two resorts', () => {
    const resorts = createResortRows([{ id: 'other', price: 60 }, { id: 'testberg' }]);

    test.each([
      ['empty', []],
      ['partial', [createHotel(2)]],
    ])('keeps the rows of a resort whose response is %s', async (_, elements) => {
      const lodging = [{ name: 'A' }, { name: 'B' }, { name: 'C' }];
      const responses = [[createHotel(1)], elements];
      const { tables, output } = await refreshWith(responses, { ...resorts, lodging });
      expect(tables.lodging).toMatchObject([{ resort_id: 'other' }, ...lodging]);
      expect(tables.lodgingSurveys).toMatchObject([{ resort_id: 'other' }]);
      expect(output).toContain(`Partial: testberg would go from 3 to ${elements.length} places`);
    });

    test('marks a resort as surveyed if neither the table nor the map has lodging', async () => {
      const { tables } = await refreshWith([[createHotel(1)], []], resorts);
      expect(tables.lodgingSurveys.map((row) => row.resort_id)).toEqual(['other', 'testberg']);
    });

    test('lists a resort without lodging for review', async () => {
      const { output } = await refreshWith([[createHotel(1)], []], resorts);
      expect(output).toContain('To review:\n  Empty: testberg');
    });
  });
});
