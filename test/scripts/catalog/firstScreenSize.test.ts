import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { buildCatalog } from '../../../scripts/catalog/packing/buildCatalog';
import { serializeCatalog } from '../../../scripts/catalog/packing/serializeCatalog';
import { createResortRows, createTables } from './syntheticTables';

const RESORTS = createResortRows(range(50).map((index) => ({ id: `resort-${index}`, price: 60 })));

function packWithLodging(placesPerResort) {
  const lodging = RESORTS.baseLifts.flatMap((baseLift) =>
    range(placesPerResort).map((index) => ({ ...baseLift, name: `Hotel ${index}` })),
  );
  const lodgingSurveys = RESORTS.resorts.map(({ id }) => ({ resort_id: id }));
  const tables = createTables({ ...RESORTS, lodging, lodgingSurveys });
  const files = [...serializeCatalog(buildCatalog(tables))];
  // The app imports this directory only when a resort is opened.
  const isSurroundings = ([relativePath]) => relativePath.startsWith('surroundings/');
  return {
    surroundings: files.filter(isSurroundings),
    otherFiles: files.filter((file) => !isSurroundings(file)),
  };
}

function countPlaces(files) {
  return sumBy(files, ([, content]) => content.match(/"Hotel \d+"/g)?.length ?? 0);
}

test('ten times the synthetic lodging changes no file that the first screen loads', () => {
  const baseline = packWithLodging(3);
  const tenfold = packWithLodging(30);

  expect(countPlaces(baseline.surroundings)).toBe(150);
  expect(countPlaces(tenfold.surroundings)).toBe(1500);
  expect(tenfold.otherFiles).toEqual(baseline.otherFiles);
});
