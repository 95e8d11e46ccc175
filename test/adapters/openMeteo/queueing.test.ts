import { MINUTE_MS } from '../../../src/domain/dates';
import { buildRequests, setUpClient, START_MS } from './clientHarness';

describe('a call', () => {
  it('reports every resort in request order, including a last batch of one', async () => {
    const { clock, startCall } = setUpClient();
    const requests = buildRequests(81);

    const call = startCall(requests);
    await clock.advanceBy(0);

    expect(call.conditions.map(({ resortId }) => resortId)).toEqual(
      requests.map(({ resort }) => resort.id),
    );
    expect(call).toMatchObject({ failedResortIds: [], pauses: [], isResolved: true });
  });

  it('leaves no timer running', async () => {
    const { clock, startCall } = setUpClient();

    startCall(buildRequests(1));
    await clock.advanceBy(0);

    expect(clock.countPendingTimers()).toBe(0);
  });

  it('dates a slow response by the time of its request', async () => {
    const { clock, server, startCall } = setUpClient();
    const releaseResponses = server.holdResponses();

    const call = startCall(buildRequests(1));
    await clock.advanceBy(8_000);
    releaseResponses();
    await clock.advanceBy(0);

    expect(Date.parse(call.conditions[0].fetchedAt)).toBe(START_MS);
  });
});

describe('overlapping calls', () => {
  it('have at most four requests in flight between them', async () => {
    const { clock, server, startCall } = setUpClient();
    const releaseResponses = server.holdResponses();

    startCall(buildRequests(81));
    startCall(buildRequests(81));
    await clock.advanceBy(0);
    expect(server.requests).toHaveLength(4);

    releaseResponses();
    await clock.advanceBy(0);
    expect(server.requests).toHaveLength(6);
  });

  it('take turns, so that one resort does not wait for a whole region', async () => {
    const { clock, startCall } = setUpClient();

    const regionCall = startCall(buildRequests(400));
    const resortCall = startCall(buildRequests(1));
    await clock.advanceBy(0);

    expect(regionCall.isResolved).toBe(false);
    expect(resortCall.conditions).toHaveLength(1);
  });
});

describe('aborting', () => {
  it('reports the sent batches and drops the unsent ones', async () => {
    const { clock, server, startCall } = setUpClient();
    const releaseResponses = server.holdResponses();
    const call = startCall(buildRequests(240));
    await clock.advanceBy(0);

    call.abort();
    releaseResponses();
    await clock.advanceBy(0);

    expect(call.conditions).toHaveLength(160);
    expect(call).toMatchObject({ failedResortIds: [], isResolved: true });
  });

  it('sends nothing when it follows the call at once', async () => {
    const { clock, server, startCall } = setUpClient();

    startCall(buildRequests(200)).abort();
    await clock.advanceBy(0);

    expect(server.requests).toEqual([]);
  });

  it('ends a wait for quota at once', async () => {
    const { clock, startCall } = setUpClient([{ atMs: START_MS, units: 600 }]);
    const call = startCall(buildRequests(200));
    await clock.advanceBy(0);

    call.abort();
    await clock.advanceBy(0);

    expect(call).toMatchObject({ pauses: [START_MS + MINUTE_MS, null], isResolved: true });
    expect(clock.countPendingTimers()).toBe(0);
  });

  it('gives the remaining quota to the next call, not to its own smaller batch', async () => {
    const { clock, startCall } = setUpClient([{ atMs: START_MS, units: 598 }]);
    const abortedCall = startCall(buildRequests(41));
    const nextCall = startCall(buildRequests(1));
    await clock.advanceBy(0);

    abortedCall.abort();
    await clock.advanceBy(0);

    expect(abortedCall.conditions).toHaveLength(0);
    expect(nextCall.conditions).toHaveLength(1);
  });

  it('reports a batch that awaits its retry as failed', async () => {
    const { clock, server, startCall } = setUpClient();
    server.injectFault({ kind: 'server-error' });
    const call = startCall(buildRequests(1));
    await clock.advanceBy(0);

    call.abort();
    await clock.advanceBy(0);

    expect(call).toMatchObject({ failedResortIds: ['resort-0'], isResolved: true });
  });
});
