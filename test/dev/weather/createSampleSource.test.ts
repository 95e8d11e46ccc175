import { createSampleSource } from '../../../dev/weather/createSampleSource';
import { DAY_MS } from '../../../src/domain/dates';
import {
  buildRequests,
  createQuotaLog,
  recordCall,
  START_MS,
} from '../../adapters/openMeteo/clientHarness';
import { createFakeClock } from '../../support/fakeClock';

async function fetchSampleDays({ nowMs = START_MS, seed = 1, quotaLog = createQuotaLog() } = {}) {
  const clock = createFakeClock(nowMs);
  const call = recordCall(createSampleSource(clock, { seed }), buildRequests(1), quotaLog);
  await clock.advanceBy(0);
  return call.conditions[0].days;
}

describe('the sample source', () => {
  it('declares itself as sample weather', () => {
    expect(createSampleSource(createFakeClock(START_MS)).isSample).toBe(true);
  });

  it('gives a date the same weather when asked a day later', async () => {
    const days = await fetchSampleDays();
    const laterDays = await fetchSampleDays({ nowMs: START_MS + DAY_MS });

    expect(laterDays.slice(0, -1)).toEqual(days.slice(1));
  });

  it('gives different weather for another seed', async () => {
    expect(await fetchSampleDays({ seed: 2 })).not.toEqual(await fetchSampleDays());
  });

  it('neither waits for the real quota nor uses it', async () => {
    const entries = [{ atMs: START_MS, units: 600 }];
    const quotaLog = createQuotaLog(entries);

    expect(await fetchSampleDays({ quotaLog })).toHaveLength(28);
    expect(quotaLog.readEntries()).toBe(entries);
  });
});
