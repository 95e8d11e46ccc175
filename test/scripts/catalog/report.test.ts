import { execFileSync } from 'node:child_process';
import { buildReport } from '../../../scripts/catalog/reporting/buildReport';
import { createDataDirectory, createResortRows, createTables } from './syntheticTables';

const TODAY = '2026-01-25';

describe('catalog:report on synthetic tables', () => {
  test('counts the resorts that have each kind of fact', () => {
    const tables = createTables({
      ...createResortRows([
        { id: 'testberg', price: 60 },
        { id: 'other', is_main: 'no' },
      ]),
      lodging: [...['A', 'B', 'C', 'D', 'E'].map((name) => ({ name })), { resort_id: 'other' }],
      lodgingSurveys: [{}, { resort_id: 'other' }],
      media: [{}],
    });
    expect(buildReport(tables, TODAY).coverage).toEqual({
      alps: {
        All: 2,
        Main: 1,
        Ticket: 1,
        Season: 0,
        Pass: 0,
        '5+ places': 1,
        Surveyed: 2,
        Media: 1,
      },
    });
  });

  test('gives the median and the maximum age of the dated rows', () => {
    const dates = ['2026-01-24', '2026-01', '2025', ''];
    const lodging = dates.map((date) => ({ name: `Hotel ${date}`, date }));
    expect(buildReport(createTables({ lodging }), TODAY)).toMatchObject({
      medianAgeDays: { alps: { Lodging: 24, Seasons: null } },
      maxAgeDays: { alps: { Lodging: 389, Seasons: null } },
      ratesAgeDays: 10,
    });
  });

  test('prints the region in each of its three tables', () => {
    const script = ['scripts/catalog/report.ts', '--data-directory', createDataDirectory()];
    const stdout = execFileSync(process.execPath, ['--import=tsx', ...script], {
      encoding: 'utf8',
    });
    expect(stdout.match(/alps/g)).toHaveLength(3);
  });
});
