import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/dates';
import { buildCached, buildRequests, setUpClient, START_MS } from './clientHarness';

describe('pacing', () => {
  it('fetches two uncached regions of 160 resorts without a pause', async () => {
    const { clock, server, startCall } = setUpClient();

    const calls = [startCall(buildRequests(160)), startCall(buildRequests(160))];
    await clock.advanceBy(0);

    expect(calls.flatMap(({ conditions }) => conditions)).toHaveLength(320);
    expect(sumBy(server.requests, 'units')).toBe(576);
  });

  it('spreads 643 uncached resorts over two minutes without a 429', async () => {
    const { clock, server, startCall } = setUpClient();

    const call = startCall(buildRequests(643));
    await clock.advanceBy(MINUTE_MS);

    expect(call.conditions).toHaveLength(643);
    expect(call.pauses).toEqual([START_MS + MINUTE_MS, null]);
    expect(server.wasQuotaExceeded()).toBe(false);
  });

  it('is charged one unit a resort for a refresh', async () => {
    const { clock, server, startCall } = setUpClient();

    startCall(buildRequests(40, buildCached('2027-01-07T22:00:00Z')));
    await clock.advanceBy(0);

    expect(server.requests).toMatchObject([{ units: 40 }]);
  });

  it.each([
    ['minute', 600, MINUTE_MS],
    ['hour', 5_000, HOUR_MS],
    ['day', 10_000, DAY_MS],
  ])('waits rather than cross the %s limit of %i', async (_, maxUnits, windowMs) => {
    const entry = { atMs: START_MS - windowMs / 2, units: maxUnits - 1 };
    const { clock, startCall, listSendOffsetsMs } = setUpClient([entry]);

    startCall(buildRequests(1));
    await clock.advanceBy(windowMs);

    expect(listSendOffsetsMs()).toEqual([windowMs / 2]);
  });

  it('holds across a restart', async () => {
    const { clock, startCall, restartClient } = setUpClient();
    startCall(buildRequests(320));
    await clock.advanceBy(10_000);

    restartClient();
    const call = startCall(buildRequests(40));
    await clock.advanceBy(0);

    expect(call).toMatchObject({ conditions: [], pauses: [START_MS + MINUTE_MS] });
  });

  it('applies to a retry', async () => {
    const { clock, server, startCall, listSendOffsetsMs } = setUpClient([
      { atMs: START_MS, units: 598 },
    ]);
    server.injectFault({ kind: 'truncated-body' });

    startCall(buildRequests(1));
    await clock.advanceBy(MINUTE_MS);

    expect(listSendOffsetsMs()).toEqual([0, MINUTE_MS]);
  });

  it('counts a slow request from its end, when the server has certainly seen it', async () => {
    const { clock, server, startCall, quotaLog } = setUpClient();
    server.injectFault({ kind: 'timeout' });

    startCall(buildRequests(1));
    await clock.advanceBy(MINUTE_MS);

    expect(quotaLog.readEntries()).toEqual([{ atMs: START_MS + 10_000, units: 1.8 }]);
  });

  it('waits one minute, not a year, after the clock is set back by a year', async () => {
    const entries = range(12).map((hoursAgo) => ({
      atMs: START_MS + 365 * DAY_MS - hoursAgo * HOUR_MS,
      units: 600,
    }));
    const { clock, startCall, listSendOffsetsMs } = setUpClient(entries);

    startCall(buildRequests(1));
    await clock.advanceBy(HOUR_MS);

    expect(listSendOffsetsMs()).toEqual([MINUTE_MS]);
  });

  it('compacts a day of requests to under 100 log entries, losing no units', async () => {
    const entries = range(8_000).map((index) => ({ atMs: START_MS - index * 10_000, units: 1 }));
    const { clock, startCall, quotaLog } = setUpClient(entries);

    startCall(buildRequests(1));
    await clock.advanceBy(0);

    expect(quotaLog.readEntries().length).toBeLessThan(100);
    expect(sumBy(quotaLog.readEntries(), 'units')).toBe(8_001.8);
  });

  it('drops log entries that are a day old', async () => {
    const { clock, startCall, quotaLog } = setUpClient([{ atMs: START_MS - DAY_MS, units: 72 }]);

    startCall(buildRequests(1));
    await clock.advanceBy(0);

    expect(quotaLog.readEntries()).toEqual([{ atMs: START_MS, units: 1.8 }]);
  });

  it('resolves every call within 600 units a minute, under any mix of faults and aborts', async () => {
    const step = fc.record({
      resortCount: fc.constantFrom(1, 41, 160),
      fault: fc.constantFrom(
        { kind: 'timeout' },
        { kind: 'truncated-body' },
        { kind: 'rate-limit', limit: 'concurrency' },
      ),
      faultCount: fc.nat(3),
      delayMs: fc.nat(20_000),
      shouldAbort: fc.boolean(),
    });

    async function checkSteps(steps) {
      const { clock, server, startCall } = setUpClient();
      const calls = [];
      for (const { resortCount, fault, faultCount, delayMs, shouldAbort } of steps) {
        server.injectFault(fault, faultCount);
        const call = startCall(buildRequests(resortCount));
        calls.push(call);
        await clock.advanceBy(delayMs);
        if (shouldAbort) call.abort();
      }
      await clock.advanceBy(DAY_MS);

      const minuteTotals = server.requests.map(({ atMs: startMs }) =>
        sumBy(server.requests, ({ atMs, units }) =>
          startMs <= atMs && atMs < startMs + MINUTE_MS ? units : 0,
        ),
      );
      expect(Math.max(...minuteTotals)).toBeLessThanOrEqual(600);
      expect(calls.filter(({ isResolved }) => !isResolved)).toEqual([]);
    }

    const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 8 }), checkSteps);
    await fc.assert(property, { seed: 20270108, numRuns: 6, endOnFailure: true });
  });
});
