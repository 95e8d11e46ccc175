import type { UserData } from '../../src/domain/userData';
import type { Actions } from '../../src/state/appRuntime';

/** Synthetic user data in which every section differs from that of a fresh install. */
export const EVERY_RECORD_KIND = {
  settings: {
    regionId: 'south-america',
    activePresetId: '1',
    isLocationEnabled: false,
    language: 'de',
    currency: 'CHF',
    distanceUnit: 'mi',
    snowUnit: 'cm',
    temperatureUnit: 'celsius',
  },
  weights: { snow: 5, weather: 3, price: 1, lodging: 3, distance: 3 },
  presets: [
    { id: '0', name: null, weights: { snow: 3, weather: 3, price: 3, lodging: 3, distance: 3 } },
    {
      id: '1',
      name: 'Powder',
      weights: { snow: 5, weather: 3, price: 3, lodging: 3, distance: 3 },
    },
  ],
  filters: {
    passesOnly: true,
    favouritesOnly: true,
    areaIds: ['CL'],
    minPisteKm: 25,
    minSummitElevM: 2000,
    skillLevel: 'expert',
    travelLimitKm: 400,
    includesSmallHills: true,
  },
  trip: { from: '2027-07-10', to: '2027-07-14', nightCount: 5 },
  party: { skierCount: 4, roomCount: 2 },
  startTown: { name: 'Santiago', lat: -33.46, lon: -70.65 },
  heldPassIds: ['ikon', 'power'],
  favouriteIds: ['solden', 'la-parva'],
  shortlistIds: ['el-colorado', 'la-parva'],
  notes: { solden: 'Book the "Giggijoch" ski school ⛷️\nFrühstück at 7' },
} satisfies UserData;

/** Enters `EVERY_RECORD_KIND` on a fresh install, through the actions that the screens use. */
export function enterEveryRecordKind(actions: Actions) {
  const user = EVERY_RECORD_KIND;
  const { regionId, language, currency, distanceUnit, snowUnit, temperatureUnit } = user.settings;
  actions.setRegion(regionId);
  actions.updateSettings({ language, currency, distanceUnit, snowUnit, temperatureUnit });
  actions.setWeight('snow', 5);
  actions.savePreset({ name: 'Powder', builtInName: 'Balanced' });
  actions.setWeight('price', 1);
  actions.updateFilters(user.filters);
  actions.setTrip(user.trip);
  actions.updateParty(user.party);
  actions.setStartTown(user.startTown);
  for (const passId of user.heldPassIds) actions.toggleHeldPass(passId);
  for (const resortId of user.favouriteIds) actions.toggleFavourite(resortId);
  for (const resortId of user.shortlistIds) actions.toggleShortlisted(resortId);
  actions.saveNote('solden', user.notes.solden);
}
