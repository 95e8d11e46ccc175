import sumBy from 'lodash/sumBy';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/dates';
import { buildRequests, setUpClient, START_MS } from './clientHarness';

const MINUTE_LIMIT = { kind: 'rate-limit', limit: 'minute' };

describe('a failed request', () => {
  it.each([MINUTE_LIMIT, { kind: 'server-error' }, { kind: 'truncated-body' }])(
    'is retried after 5 s on $kind',
    async (fault) => {
      const { clock, server, startCall, listSendOffsetsMs } = setUpClient();
      server.injectFault(fault);

      const call = startCall(buildRequests(1));
      await clock.advanceBy(MINUTE_MS);

      expect(listSendOffsetsMs()).toEqual([0, 5_000]);
      expect(call.conditions).toHaveLength(1);
    },
  );

  it.each([
    ['server-error', 2],
    ['truncated-body', 2],
    ['timeout', 1],
    ['stalled-body', 1],
    ['network-error', 1],
  ])('is reported after a lasting %s, with %i sent in all', async (kind, expectedCount) => {
    const { clock, server, startCall } = setUpClient();
    server.injectFault({ kind }, Infinity);

    const call = startCall(buildRequests(1));
    await clock.advanceBy(MINUTE_MS);

    expect(server.requests).toHaveLength(expectedCount);
    expect(call).toMatchObject({ failedResortIds: ['resort-0'], pauses: [], isResolved: true });
  });

  it('is not retried on status 400', async () => {
    const { clock, server, startCall } = setUpClient();
    const resort = { id: 'invalid', summit: { lat: 91, lon: 7 }, summitElevM: 2000 };

    startCall([{ resort, cached: null }]);
    await clock.advanceBy(MINUTE_MS);

    expect(server.requests.map(({ status }) => status)).toEqual([400]);
  });

  it('spares the other batches', async () => {
    const { clock, server, startCall } = setUpClient();
    server.injectFault({ kind: 'timeout' });

    const call = startCall(buildRequests(45));
    await clock.advanceBy(MINUTE_MS);

    expect(call.failedResortIds).toHaveLength(40);
    expect(call.conditions).toHaveLength(5);
  });

  it.each([
    { fault: { kind: 'timeout' }, expectedUnits: 1.8 },
    { fault: { kind: 'truncated-body' }, expectedUnits: 3.6 },
    { fault: MINUTE_LIMIT, expectedUnits: 1.8 },
  ])('logs $expectedUnits units in all after $fault.kind', async ({ fault, expectedUnits }) => {
    const { clock, server, startCall, quotaLog } = setUpClient();
    server.injectFault(fault);

    startCall(buildRequests(1));
    await clock.advanceBy(MINUTE_MS);

    expect(sumBy(quotaLog.readEntries(), 'units')).toBe(expectedUnits);
    expect(sumBy(server.requests, 'units')).toBe(expectedUnits);
  });
});

describe('a malformed location', () => {
  it('fails only its own resort', async () => {
    const { clock, server, startCall } = setUpClient();
    const requests = buildRequests(3);
    server.scriptResort(requests[1].resort.summit, { isMalformed: true });

    const call = startCall(requests);
    await clock.advanceBy(0);

    expect(call.failedResortIds).toEqual(['resort-1']);
    expect(call.conditions.map(({ resortId }) => resortId)).toEqual(['resort-0', 'resort-2']);
  });
});

describe('a second 429', () => {
  async function setUpPausedClient(limit) {
    const client = setUpClient();
    client.server.injectFault({ kind: 'rate-limit', limit }, 2);
    const failedCall = client.startCall(buildRequests(1));
    await client.clock.advanceBy(5_000);
    return { ...client, failedCall };
  }

  it('fails the batch, and reports both the pause and its end', async () => {
    const { clock, failedCall } = await setUpPausedClient('minute');
    expect(failedCall).toMatchObject({ failedResortIds: ['resort-0'], isResolved: true });

    await clock.advanceBy(MINUTE_MS);

    expect(failedCall.pauses).toEqual([START_MS + 65_000, null]);
  });

  it.each([
    ['concurrency', '2027-01-08T10:20:40Z'],
    ['minute', '2027-01-08T10:21:35Z'],
    ['hour', '2027-01-08T11:00:00Z'],
    ['day', '2027-01-09T00:00:00Z'],
  ])('for the %s limit holds later calls until %s', async (limit, resumeTime) => {
    const { clock, server, startCall } = await setUpPausedClient(limit);

    const laterCall = startCall(buildRequests(1));
    await clock.advanceBy(DAY_MS);

    expect(laterCall.pauses).toEqual([Date.parse(resumeTime), null]);
    expect(server.requests.slice(2)).toMatchObject([{ atMs: Date.parse(resumeTime), status: 200 }]);
  });

  it('keeps unsent batches and retries for after the pause', async () => {
    const { clock, server, startCall } = setUpClient();
    server.injectFault(MINUTE_LIMIT, Infinity);

    const call = startCall(buildRequests(170));
    await clock.advanceBy(30_000);
    server.clearFaults();
    await clock.advanceBy(MINUTE_MS);

    expect(call.failedResortIds).toHaveLength(40);
    expect(call.conditions).toHaveLength(130);
  });

  it('pauses no longer when the clock is set backwards', async () => {
    const { clock, startCall } = await setUpPausedClient('minute');
    const laterCall = startCall(buildRequests(1));
    await clock.advanceBy(0);

    clock.setNowMs(START_MS - 30 * DAY_MS);
    await clock.advanceBy(MINUTE_MS);

    expect(laterCall.conditions).toHaveLength(1);
  });
});
