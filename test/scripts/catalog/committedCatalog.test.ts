// Unlike the other suites here, this one reads the real tables.
import { gzipSync } from 'node:zlib';
import countBy from 'lodash/countBy';
import { DEFAULT_DATA_DIRECTORY, readTables } from '../../../scripts/catalog/dataDirectory';
import { buildCatalog } from '../../../scripts/catalog/packing/buildCatalog';
import { serializeCatalog } from '../../../scripts/catalog/packing/serializeCatalog';

const catalog = buildCatalog(readTables(DEFAULT_DATA_DIRECTORY));
const resorts = catalog.entries.map(({ resort }) => resort);

function getResort(id) {
  return resorts.find((resort) => resort.id === id);
}

describe('the committed catalog', () => {
  test('has at most 160 main resorts in a region', () => {
    const mainCounts = countBy(
      resorts.filter(({ isMain }) => isMain),
      'regionId',
    );
    expect(Math.max(...Object.values(mainCounts))).toBeLessThanOrEqual(160);
  });

  test.each([
    ['espace-diamant', true],
    ['hintertux', false],
  ])('closes %s before 6 May: %s', (id, expected) => {
    expect(getResort(id).season.closes < '05-06').toBe(expected);
  });

  test('has summer skiing at Zermatt', () => {
    expect(getResort('zermatt').hasSummerSkiing).toBe(true);
  });

  test('keeps each shard of surroundings under 30 kB gzip', () => {
    const byteCounts = [...serializeCatalog(catalog)]
      .filter(([relativePath]) => relativePath.startsWith('surroundings/'))
      .map(([, content]) => gzipSync(content).length);
    expect(byteCounts).not.toHaveLength(0);
    expect(Math.max(...byteCounts)).toBeLessThan(30_000);
  });
});
