import { toggleArea } from '../../src/domain/areas';
import { DEFAULT_FILTERS, listActiveFilters, listBlockingFilters } from '../../src/domain/filters';
import { scoreResorts } from '../support/builders';

function buildPistes(easy: number, intermediate: number, advanced: number) {
  return {
    totalKm: easy + intermediate + advanced,
    km: { novice: 0, easy, intermediate, advanced, expert: 0 },
    convention: 'europe',
  };
}

const resorts = scoreResorts([
  { id: 'gentle', state: 'Salzburg', summitElevM: 1800, pistes: buildPistes(20, 10, 0) },
  { id: 'steep', state: 'Tyrol', summitElevM: 3000, pistes: buildPistes(10, 60, 30) },
  { id: 'border', countryCodes: ['CH', 'IT'], state: 'Valais' },
]);

function createFilters(changes: object) {
  return listActiveFilters({ ...DEFAULT_FILTERS, ...changes }, ['border']);
}

it.each([
  [{ areaIds: ['AT'] }, ['gentle', 'steep']],
  [{ areaIds: ['AT', 'AT/Tyrol'] }, ['steep']],
  [{ areaIds: ['IT'] }, ['border']],
  [{ minPisteKm: 100 }, ['steep']],
  [{ minSummitElevM: 2500 }, ['steep', 'border']],
  [{ skillLevel: 'beginner' }, ['gentle']],
  [{ skillLevel: 'expert' }, ['steep']],
  [{ favouritesOnly: true }, ['border']],
])('the filter %j keeps %j', (changes, expectedIds) => {
  const [filter] = createFilters(changes);
  expect(resorts.filter(filter.matches).map(({ resort }) => resort.id)).toEqual(expectedIds);
});

it('names only the filter that empties the list', () => {
  const filters = createFilters({ areaIds: ['AT'], minPisteKm: 200, skillLevel: 'expert' });
  expect(listBlockingFilters(resorts, filters)).toEqual(['minPisteKm']);
});

it('deselects the states of a deselected country', () => {
  expect(toggleArea(['AT', 'AT/Tyrol', 'CH'], 'AT')).toEqual(['CH']);
});
