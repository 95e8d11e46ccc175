import catalogPasses from '../../src/catalog/packed/passes.json';
import northAmerica from '../../src/catalog/packed/resorts/north-america.json';
import { createTrip } from '../../src/domain/trip';
import { estimateTripCost } from '../../src/domain/tripCost';
import {
  buildPass,
  buildPassAccess,
  FRIDAY,
  RATES,
  SATURDAY,
  scoreResort,
  SUNDAY,
} from '../support/builders';

describe('with Ikon Base', () => {
  const heldPasses = catalogPasses.filter(({ id }) => id === 'ikon-base');

  function scoreDay(resortId: string, date: string) {
    const resort = northAmerica.find(({ id }) => id === resortId);
    return scoreResort(resort, { heldPasses, trip: createTrip({ from: date, to: date }) });
  }

  it('Big Sky is blacked out on 16 January 2027 and costs its ticket', () => {
    const { passCoverage, dailyTicket, resort } = scoreDay('big-sky', '2027-01-16');
    expect(passCoverage[0].status).toBe('blackout');
    expect(dailyTicket).toEqual(resort.ticket.price);
  });

  it.each([
    ['copper-mountain', '2027-01-16'],
    ['copper-mountain', '2027-01-15'],
    ['big-sky', '2027-01-15'],
  ])('%s costs nothing on %s', (resortId, date) => {
    expect(scoreDay(resortId, date).dailyTicketEur).toBe(0);
  });
});

describe('on a trip from Friday to Sunday', () => {
  const trip = createTrip({ from: FRIDAY, to: SUNDAY });

  it.each([
    ['an unlimited pass', {}, {}, 0, 'covered'],
    ['a two-day limit', { days: 2 }, {}, 1, 'dayLimit'],
    ['a midweek pass', { conditions: ['midweek'] }, {}, 2, 'partlyValid'],
    ['a pass without Saturdays', { conditions: ['no-saturdays'] }, {}, 1, 'partlyValid'],
    ['a pass that ends on Saturday', {}, { validTo: SATURDAY }, 1, 'partlyValid'],
    ['an expired pass', {}, { validTo: '2027-01-01' }, 3, 'notValid'],
    ['unknown days', { days: 'unknown' }, {}, 0, 'checkTerms'],
    ['undated blackouts', { blackouts: 'undated' }, {}, 0, 'checkTerms'],
    ['a lodging condition', { conditions: ['lodging'] }, {}, 0, 'checkTerms'],
    ["last season's roster", { season: '2025-26' }, {}, 0, 'checkTerms'],
  ])('counts the paid days for %s', (_, access, pass, expectedPaidDayCount, expectedStatus) => {
    const scored = scoreResort(
      { passAccess: [buildPassAccess(access)] },
      { trip, heldPasses: [buildPass(pass)] },
    );
    expect(scored).toMatchObject({
      paidDayCount: expectedPaidDayCount,
      passCoverage: [{ status: expectedStatus }],
    });
  });

  it("spends one pass's only day on the other's blackout", () => {
    const passAccess = [
      buildPassAccess({ passId: 'limited', days: 1 }),
      buildPassAccess({ passId: 'restricted', blackouts: [{ from: SUNDAY, to: SUNDAY }] }),
    ];
    const heldPasses = passAccess.map(({ passId }) => buildPass({ id: passId }));
    expect(scoreResort({ passAccess }, { trip, heldPasses }).paidDayCount).toBe(0);
  });

  it("costs the paid days and the room nights in the user's currency", () => {
    const scored = scoreResort(
      { passAccess: [buildPassAccess({ days: 2 })] },
      { trip, heldPasses: [buildPass()] },
    );
    const cost = estimateTripCost(scored, {
      trip,
      party: { skierCount: 3, roomCount: 2 },
      currency: 'USD',
      rates: RATES,
    });
    expect(cost).toMatchObject({
      tickets: { amount: 360 },
      lodging: { amount: 1200 },
      total: { amount: 1560, currency: 'USD' },
    });
  });
});

it('keeps the ticket price in Now, whatever passes are held', () => {
  expect(
    scoreResort({ passAccess: [buildPassAccess()] }, { heldPasses: [buildPass()] }).dailyTicketEur,
  ).toBe(60);
});
