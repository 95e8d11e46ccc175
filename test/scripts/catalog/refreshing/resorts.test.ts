// These tests spawn the command, because Jest cannot load stream-json, which is ESM only.
import range from 'lodash/range';
import { readTables } from '../../../../scripts/catalog/dataDirectory';
import { buildCatalog } from '../../../../scripts/catalog/packing/buildCatalog';
import { createResortRows } from '../syntheticTables';
import { sendJson, startServer } from './loopbackServer';
import { createDirectories, runCommand } from './refreshRunner';
import { createArea, createCollection, createLift, createStatistics } from './syntheticResponses';

const AREA_ROW = { osm_ids: 'relation/1', lift_count: 1 };
const SKIMAP_SOURCE = { type: 'skimap.org', id: '7' };

function createOsmSource(id) {
  return { type: 'openstreetmap', id: `relation/${id}` };
}

/** Resort `resort-<id>` has the OpenStreetMap id `relation/<id>`. */
function createResorts(ids) {
  return createResortRows(
    ids.map((id) => ({
      id: `resort-${id}`,
      price: 60,
      area: { ...AREA_ROW, osm_ids: `relation/${id}` },
    })),
  );
}

async function refreshWith({ areas = [createArea(1)], lifts = [createLift(1, [1])], rows = {} }) {
  const server = await startServer(
    sendJson(createCollection(areas)),
    sendJson(createCollection(lifts)),
  );
  const directories = createDirectories({ skiAreas: [AREA_ROW], ...rows });
  const { stdout, ...result } = await runCommand(['resorts'], server, directories);
  expect(result).toEqual({ exitCode: 0, stderr: '' });
  return { stdout, tables: readTables(directories.dataDirectory), requests: server.requests };
}

describe('the resorts refresh on synthetic tables', () => {
  test('downloads each file once', async () => {
    const { requests } = await refreshWith({});
    expect(requests.map(({ url }) => url)).toEqual(['/ski_areas.geojson', '/lifts.geojson']);
  });

  test('updates the figures of an area', async () => {
    const statistics = createStatistics({
      easy: { lengthInKm: 40.04 },
      expert: { lengthInKm: 5 },
      freeride: { lengthInKm: 2 },
      other: { lengthInKm: 1 },
    });
    const areas = [createArea(1, { name: 'Höhe 山', statistics, websites: ['example.com'] })];
    const { tables } = await refreshWith({ areas });
    expect(tables.skiAreas).toMatchObject([
      {
        map_name: 'Höhe 山',
        base_elev_m: 990,
        summit_elev_m: 2101,
        piste_km: 48,
        easy_km: 40,
        expert_km: 7,
        website: 'https://example.com',
        source: 'openskidata',
      },
    ]);
  });

  test('keeps the id, the name, the first lift and the corrections', async () => {
    const rows = { skiAreaCorrections: [{ summit_elev_m: 2500 }] };
    const { tables } = await refreshWith({ rows });
    expect(buildCatalog(tables).entries[0].resort).toMatchObject({
      id: 'testberg',
      name: 'Testberg',
      firstLiftElevM: 1000,
      baseElevM: 990,
      summitElevM: 2500,
    });
  });

  test('replaces the lifts with the operating ones of the area and its sectors', async () => {
    const { tables } = await refreshWith({
      areas: [createArea(1), createArea(2)],
      lifts: [createLift(1, [1], { status: 'abandoned' }), createLift(2, [1]), createLift(3, [2])],
      rows: { lifts: [{}], excludedAreas: [{ osm_ids: 'relation/2' }] },
    });
    expect(tables.lifts.map((row) => row.osm_id)).toEqual(['way/2', 'way/3']);
  });

  test('orients a multi-part lift that is drawn downhill', async () => {
    const [top, middle, bottom] = [
      [11, 47.02, 2000],
      [11, 47.01, 1500],
      [11, 47, 1000],
    ];
    const geometry = {
      type: 'MultiLineString',
      coordinates: [
        [top, middle],
        [middle, bottom],
      ],
    };
    const { tables } = await refreshWith({ lifts: [createLift(1, [1], { geometry })] });
    expect(tables.lifts).toMatchObject([{ bottom_lat: 47, top_lat: 47.02 }]);
  });

  test('does not move the summit to a lift that ends far above the pistes', async () => {
    const geometry = {
      type: 'LineString',
      coordinates: [
        [11, 47, 1000],
        [11, 47.03, 3000],
      ],
    };
    const lifts = [createLift(1, [1], { geometry }), createLift(2, [1])];
    const { tables } = await refreshWith({ lifts });
    expect(tables.skiAreas).toMatchObject([{ summit_lat: 47.005 }]);
  });

  test('counts the segments of a railway as one lift', async () => {
    const railway = { liftType: 'railway', name: 'Testbahn' };
    const lifts = [createLift(1, [1]), createLift(2, [1], railway), createLift(3, [1], railway)];
    const { tables } = await refreshWith({ lifts });
    expect(tables.skiAreas).toMatchObject([{ lift_count: 2 }]);
  });
});

describe('matching synthetic areas', () => {
  test.each([
    ['Skimap.org', { skimap_ids: '7' }, { sources: [createOsmSource(1), SKIMAP_SOURCE] }],
    ['Wikidata', { wikidata_id: 'Q7' }, { wikidataID: 'Q7' }],
  ])('falls back to the %s id', async (_, ids, properties) => {
    const { tables } = await refreshWith({
      areas: [createArea(1, properties)],
      rows: { skiAreas: [{ ...AREA_ROW, osm_ids: '', ...ids }] },
    });
    expect(tables.skiAreas).toMatchObject([{ osm_ids: ['relation/1'] }]);
  });

  test('ignores an excluded area that shares the Skimap.org id', async () => {
    const { tables } = await refreshWith({
      areas: [2, 1].map((id) => createArea(id, { sources: [createOsmSource(id), SKIMAP_SOURCE] })),
      rows: {
        skiAreas: [{ ...AREA_ROW, osm_ids: 'relation/99', skimap_ids: '7' }],
        excludedAreas: [{ osm_ids: 'relation/2', skimap_ids: '7' }],
      },
    });
    expect(tables.skiAreas).toMatchObject([{ osm_ids: ['relation/1'] }]);
  });

  test('keeps the rows of a split resort', async () => {
    const { tables } = await refreshWith({ rows: { resorts: [{ is_split: 'yes' }], lifts: [{}] } });
    expect(tables).toMatchObject({
      skiAreas: [{ source: 'synthetic' }],
      lifts: [{ source: 'synthetic' }],
    });
  });
});

describe('the review list for synthetic areas', () => {
  test('lists and keeps a vanished resort', async () => {
    const { stdout, tables } = await refreshWith({
      areas: range(1, 10).map((id) => createArea(id)),
      rows: createResorts(range(0, 10)),
    });
    expect(stdout).toContain('Vanished: resort-0');
    expect(tables.skiAreas[0]).toMatchObject({ resort_id: 'resort-0', source: 'synthetic' });
  });

  test('lists and keeps two resorts that the map has merged', async () => {
    const { stdout, tables } = await refreshWith({
      areas: [createArea(1, { sources: [1, 2].map(createOsmSource) })],
      rows: createResorts([1, 2]),
    });
    expect(stdout.match(/Merged: \S+/g)).toEqual(['Merged: resort-1', 'Merged: resort-2']);
    expect(tables.skiAreas).toMatchObject([{ source: 'synthetic' }, { source: 'synthetic' }]);
  });

  test.each([
    ['Closed: testberg', { areas: [createArea(1, { status: 'abandoned' })] }],
    ['Ambiguous: testberg', { areas: [createArea(1), createArea(1, { id: 'second' })] }],
    ['Partial: testberg has no', { areas: [createArea(1, { statistics: undefined })] }],
    ['from piste_km 50 to 0', { areas: [createArea(1, { statistics: createStatistics({}) })] }],
    ['from lift_count 3 to 1', { rows: { skiAreas: [{ ...AREA_ROW, lift_count: 3 }] } }],
  ])('prints "%s" and keeps the row', async (expectedNotice, scenario) => {
    const { stdout, tables } = await refreshWith(scenario);
    expect(stdout).toContain(expectedNotice);
    expect(tables.skiAreas).toMatchObject([{ source: 'synthetic' }]);
  });

  const lifts = [createLift(1, [1]), ...[2, 3, 4].map((id) => createLift(id, [2]))];

  test('lists a new area without adding it', async () => {
    const { stdout, tables } = await refreshWith({ areas: [createArea(1), createArea(2)], lifts });
    expect(stdout).toContain('New: "Area 2" in alps, 3 lifts, osm_ids "relation/2"');
    expect(tables.skiAreas).toHaveLength(1);
  });

  test.each([
    ['is excluded', { rows: { excludedAreas: [{ osm_ids: 'relation/2' }] } }],
    ['is in another country', { properties: { places: [{ iso3166_1Alpha2: 'HR' }] } }],
    ['is only for cross-country skiing', { properties: { activities: ['nordic'] } }],
    ['only groups known resorts', { lifts: [1, 2, 3].map((id) => createLift(id, [1, 2])) }],
  ])('does not list an area as new if it %s', async (_, { properties, ...scenario }) => {
    const areas = [createArea(1), createArea(2, properties)];
    const { stdout } = await refreshWith({ areas, lifts, ...scenario });
    expect(stdout).not.toContain('New:');
  });
});
