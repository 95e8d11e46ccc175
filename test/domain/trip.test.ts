import { createTrip, getRemainingTrip, getShortcutRange } from '../../src/domain/trip';
import { FRIDAY, SATURDAY, SUNDAY, THURSDAY } from '../support/builders';

it.each([
  ['tomorrow', THURSDAY, FRIDAY, FRIDAY],
  ['thisWeekend', THURSDAY, SATURDAY, SUNDAY],
  ['thisWeekend', SATURDAY, SATURDAY, SUNDAY],
  ['thisWeekend', SUNDAY, SUNDAY, SUNDAY],
  ['nextWeekend', THURSDAY, '2027-01-16', '2027-01-17'],
  ['nextWeekend', SUNDAY, '2027-01-16', '2027-01-17'],
])('%s on %s is %s to %s', (shortcut, today, from, to) => {
  expect(getShortcutRange(shortcut, today)).toEqual({ from, to });
});

describe('a saved trip', () => {
  const trip = createTrip({ from: FRIDAY, to: SUNDAY });

  it('drops the days and nights that have passed', () => {
    expect(getRemainingTrip(trip, SATURDAY)).toEqual({ from: SATURDAY, to: SUNDAY, nightCount: 1 });
  });

  it('lapses after its last day', () => {
    expect(getRemainingTrip(trip, '2027-01-11')).toBeNull();
  });
});
