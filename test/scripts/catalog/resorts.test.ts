import { buildCatalog } from '../../../scripts/catalog/packing/buildCatalog';
import { buildEntry, createResortRows, createTables } from './syntheticTables';

describe('a synthetic resort', () => {
  test('takes only the filled cells of its correction', () => {
    const { resort } = buildEntry({ skiAreaCorrections: [{ summit_elev_m: 2400 }] });
    expect(resort).toMatchObject({ summitElevM: 2400, baseElevM: 1000 });
  });

  test('has the base lift of the lowest rank as its first lift', () => {
    const { resort } = buildEntry({
      baseLifts: [{ rank: 2 }, { rank: 1, lat: 47.02, elev_m: 1200 }],
    });
    expect(resort).toMatchObject({
      firstLiftElevM: 1200,
      baseLifts: [{ lat: 47.02 }, { lat: 47 }],
    });
  });

  test('carries the terms of its passes', () => {
    const row = { days: 5, blackouts: '2026-12-26/2026-12-30', conditions: 'shared|reservation' };
    expect(buildEntry({ passResorts: [row] }).resort.passAccess).toEqual([
      {
        passId: 'test-pass',
        days: 5,
        blackouts: [{ from: '2026-12-26', to: '2026-12-30' }],
        conditions: ['shared', 'reservation'],
        season: '2026-27',
      },
    ]);
  });

  test('counts towards the regions of its passes', () => {
    const { passes } = buildCatalog(createTables({ passResorts: [{}] }));
    expect(passes[0].resortCountByRegion).toEqual({ alps: 1 });
  });

  test('is listed by main flag and then by descending size', () => {
    const rows = createResortRows([
      { id: 'large-minor', is_main: 'no', area: { piste_km: 300 } },
      { id: 'small-main', price: 60, area: { piste_km: 10 } },
      { id: 'large-main', area: { piste_km: 200 } },
    ]);
    const ids = buildCatalog(createTables(rows)).entries.map(({ resort }) => resort.id);
    expect(ids).toEqual(['large-main', 'small-main', 'large-minor']);
  });
});

describe('a synthetic season of mid December to early April', () => {
  test.each([
    ['reads the thirds generously', {}, { opens: '12-11', closes: '04-10' }],
    [
      'widens to a longer dated season',
      { opens: '2025-11-29', closes: '2026-04-19' },
      { opens: '11-29', closes: '04-19' },
    ],
    [
      'does not narrow to a dated season that opens in January',
      { opens: '2026-01-03', closes: '2026-03-15' },
      { opens: '12-11', closes: '04-10' },
    ],
    [
      'ends with the month if it closes late instead',
      { usual_closing_third: 'late' },
      { closes: '04-30' },
    ],
  ])('%s', (_description, row, expected) => {
    expect(buildEntry({ seasons: [row] }).resort.season).toMatchObject(expected);
  });
});
