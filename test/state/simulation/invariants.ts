import { expect } from '@jest/globals';
import type { UserData } from '../../../src/domain/userData';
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
    .filter(({ snowBaseCm }) => snowBaseCm !== null && snowBaseCm !== model.clearCount * 100)
    .map(({ resortId }) => resortId);
  expect(idsFromBeforeClear).toEqual([]);

  expect(quotaMonitor.wasExceeded()).toBe(false);
}
