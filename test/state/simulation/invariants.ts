import { expect } from '@jest/globals';
import { HOUR_MS } from '../../../src/domain/dates';
import type { UserData } from '../../../src/domain/userData';
import { getIds, listMainResorts } from '../../support/catalogData';
import type { Simulation } from './startSimulation';
import type { Records } from './storageModel';

function getRecords(user: UserData): Records {
  return {
    regionId: user.settings.regionId,
    includesSmallHills: user.filters.includesSmallHills,
    snowWeight: user.weights.snow,
    presetNames: user.presets.map(({ name }) => name ?? 'Balanced'),
    favouriteIds: user.favouriteIds,
    heldPassIds: user.heldPassIds,
    notes: user.notes,
  };
}

export function checkInvariants({ app, model, quotaMonitor }: Simulation) {
  const { user, storageProblem, conditions, fallbackConditions } = app.state;
  expect(getRecords(user)).toEqual(model.records);
  expect(storageProblem).toBe(model.problem);

  const idsFromBeforeClear = [...Object.values(conditions), ...Object.values(fallbackConditions)]
    .filter(({ days }) => days[0]?.windMaxKmh !== model.clearCount)
    .map(({ resortId }) => resortId);
  expect(idsFromBeforeClear).toEqual([]);

  expect(quotaMonitor.wasExceeded()).toBe(false);
}

/** The main resorts of the open region that have missed a refresh. */
export function listStaleResortIds({ app, phone }: Simulation) {
  const { user, conditions } = app.state;
  const cutoffMs = phone.clock.getNowMs() - 4 * HOUR_MS;
  return getIds(listMainResorts(user.settings.regionId)).filter(
    (id) => !conditions[id] || Date.parse(conditions[id].fetchedAt) < cutoffMs,
  );
}
