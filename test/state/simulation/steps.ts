import { expect } from '@jest/globals';
import fc from 'fast-check';
import omit from 'lodash/omit';
import xor from 'lodash/xor';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/dates';
import { REGION_IDS } from '../../../src/domain/regions';
import { getSmallHill } from '../../support/catalogData';
import type { Fault } from '../../support/openMeteoStandIn';
import type { StorageFault } from '../../support/sqliteFile';
import type { Simulation } from './startSimulation';

/** Every step receives all of these, and uses those that it needs. */
const anyInput = fc.record({
  regionId: fc.constantFrom(...REGION_IDS),
  resortId: fc.constantFrom('solden', 'la-parva', getSmallHill('alps').id, 'closed-resort'),
  passId: fc.constantFrom('epic', 'ikon', 'discontinued-pass'),
  presetName: fc.constantFrom('Balanced', 'Powder', 'Budget'),
  noteText: fc.string({ unit: 'binary', minLength: 1 }),
  weight: fc.integer({ min: 0, max: 5 }),
  durationMs: fc.constantFrom(SECOND_MS, 6 * SECOND_MS, 61 * SECOND_MS, 11 * MINUTE_MS),
  skewMs: fc.constantFrom(-DAY_MS, -HOUR_MS, 0, HOUR_MS, DAY_MS),
  storageFault: fc.constantFrom<StorageFault>('disk-full', 'read-error'),
  networkFault: fc.constantFrom<Fault>(
    { kind: 'timeout' },
    { kind: 'stalled-body' },
    { kind: 'truncated-body' },
    { kind: 'network-error' },
    { kind: 'server-error' },
    { kind: 'rate-limit', limit: 'minute' },
    { kind: 'rate-limit', limit: 'hour' },
  ),
  requestCount: fc.integer({ min: 1, max: 8 }),
});

type Input = typeof anyInput extends fc.Arbitrary<infer Value> ? Value : never;
type Step = { frequency: number; run(simulation: Simulation, input: Input): unknown };

function defineStep(frequency: number, run: Step['run']): Step {
  return { frequency, run };
}

function setStorageFault({ phone, model }: Simulation, fault: StorageFault | null) {
  phone.databaseFile.setFault(fault);
  model.setFault(fault);
}

async function clearAllData({ app, model }: Simulation) {
  model.clearRecords();
  expect(await app.actions.clearAllData()).toBe(model.problem === null ? 'cleared' : 'failed');
}

function changeRegion({ app, model }: Simulation, { regionId }: Input) {
  app.actions.setRegion(regionId);
  model.editRecords({ regionId });
}

async function restartProcess({ app, model, quotaMonitor }: Simulation) {
  if (model.hasFaultedSinceLaunch) quotaMonitor.excludeEarlierUse();
  await app.restartProcess();
  model.restartProcess();
}

/** Runs `run` while the requests for a newly opened region are in flight. */
function interruptRefresh(run: Step['run']): Step['run'] {
  return async (simulation, input) => {
    const releaseResponses = simulation.phone.openMeteo.holdResponses();
    changeRegion(simulation, input);
    await simulation.app.waitUntilIdle();
    await run(simulation, input);
    releaseResponses();
  };
}

/** Each step does the same thing to the app and to the model. */
export const STEPS = {
  toggleFavourite: defineStep(6, ({ app, model }, { resortId }) => {
    app.actions.toggleFavourite(resortId);
    model.editRecords({ favouriteIds: xor(model.records.favouriteIds, [resortId]) });
  }),
  toggleHeldPass: defineStep(3, ({ app, model }, { passId }) => {
    app.actions.toggleHeldPass(passId);
    model.editRecords({ heldPassIds: xor(model.records.heldPassIds, [passId]) });
  }),
  saveNote: defineStep(6, ({ app, model }, { resortId, noteText }) => {
    app.actions.saveNote(resortId, noteText);
    model.editRecords({ notes: { ...model.records.notes, [resortId]: noteText } });
  }),
  deleteNote: defineStep(2, ({ app, model }, { resortId }) => {
    app.actions.saveNote(resortId, '');
    model.editRecords({ notes: omit(model.records.notes, resortId) });
  }),
  setWeight: defineStep(3, ({ app, model }, { weight }) => {
    app.actions.setWeight('snow', weight);
    model.editRecords({ snowWeight: weight });
  }),
  savePreset: defineStep(2, ({ app, model }, { presetName }) => {
    const { presetNames } = model.records;
    app.actions.savePreset({ name: presetName, builtInName: 'Balanced' });
    if (!presetNames.includes(presetName))
      model.editRecords({ presetNames: [...presetNames, presetName] });
  }),
  toggleSmallHills: defineStep(1, ({ app, model }) => {
    const includesSmallHills = !model.records.includesSmallHills;
    app.actions.updateFilters({ includesSmallHills });
    model.editRecords({ includesSmallHills });
  }),
  changeRegion: defineStep(5, changeRegion),

  // A refresh can wait for the clock, which only a later step advances.
  pullToRefresh: defineStep(4, ({ app }) => void app.actions.refreshNow()),
  advanceClock: defineStep(10, ({ phone }, { durationMs }) => phone.clock.advanceBy(durationMs)),
  returnAfterHours: defineStep(2, ({ phone }) => {
    phone.clock.setNowMs(phone.clock.getNowMs() + 5 * HOUR_MS);
    phone.emitForeground();
  }),
  skewClock: defineStep(1, ({ phone, quotaMonitor }, { skewMs }) => {
    const previousNowMs = phone.clock.getNowMs();
    phone.setClockSkew(skewMs);
    if (phone.clock.getNowMs() > previousNowMs) quotaMonitor.excludeEarlierUse();
    phone.emitForeground();
  }),

  restartProcess: defineStep(5, restartProcess),
  restartDuringRefresh: defineStep(1, interruptRefresh(restartProcess)),
  clearAllData: defineStep(1, clearAllData),
  clearDuringRefresh: defineStep(1, interruptRefresh(clearAllData)),

  disconnectNetwork: defineStep(1, ({ phone }) => phone.setOnline(false)),
  connectNetwork: defineStep(3, ({ phone }) => phone.setOnline(true)),
  injectNetworkFault: defineStep(3, ({ phone }, { networkFault, requestCount }) =>
    phone.openMeteo.injectFault(networkFault, requestCount),
  ),
  injectStorageFault: defineStep(2, (simulation, { storageFault }) =>
    setStorageFault(simulation, storageFault),
  ),
  removeStorageFault: defineStep(8, (simulation) => setStorageFault(simulation, null)),
  retryStorage: defineStep(3, async ({ app, model }) => {
    await app.actions.retryStorage();
    model.retryStorage();
  }),
};

const anyStepName = fc.oneof(
  ...Object.entries(STEPS).map(([name, { frequency }]) => ({
    arbitrary: fc.constant(name as keyof typeof STEPS),
    weight: frequency,
  })),
);

export const anyStep = fc.record({ name: anyStepName, input: anyInput });

/** Ends every fault and leaves the app open for longer than any quota window. */
export async function recoverFromFaults(simulation: Simulation) {
  const { phone } = simulation;
  setStorageFault(simulation, null);
  phone.openMeteo.clearFaults();
  phone.setOnline(true);
  await phone.clock.advanceBy(DAY_MS + HOUR_MS);
}
