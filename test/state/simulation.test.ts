import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import range from 'lodash/range';
import { Platform } from 'react-native';
import { checkInvariants } from './simulation/invariants';
import { startSimulation } from './simulation/startSimulation';
import { anyStep, recoverFromFaults, STEPS } from './simulation/steps';
import { getIds, listMainResorts } from '../support/catalogData';
import { HOUR_MS } from '../../src/domain/dates';

const STEP_COUNT = 1000;

// The presets run different seeds. Set SIMULATION_SEED_COUNT to try more than one in each.
const FIRST_SEED = Platform.OS === 'ios' ? 1 : 1001;
const SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.SIMULATION_SEED_COUNT ?? 1));

describe(`${STEP_COUNT} random edits, refreshes, restarts and faults`, () => {
  it.each(SEEDS)(
    'lose no saved record, restore no cleared one and keep to the quota (seed %i)',
    async (seed) => {
      const simulation = await startSimulation();
      const steps = fc.sample(anyStep, { seed, numRuns: STEP_COUNT, unbiased: true });
      expect(new Set(steps.map(({ name }) => name))).toEqual(new Set(Object.keys(STEPS)));

      for (const [index, { name, input }] of steps.entries()) {
        try {
          await STEPS[name].run(simulation, input);
          await simulation.app.waitUntilIdle();
          checkInvariants(simulation);
        } catch (cause) {
          const recentNames = steps
            .slice(0, index + 1)
            .slice(-10)
            .map((step) => step.name);
          throw new Error(`Failed at step ${index}, after: ${recentNames.join(', ')}`, { cause });
        }
      }

      await recoverFromFaults(simulation);
      const { state, phone } = simulation.app;
      const staleIds = getIds(listMainResorts(state.user.settings.regionId)).filter(
        (id) =>
          Date.parse(state.conditions[id]?.fetchedAt ?? '1970') <
          phone.clock.getNowMs() - 4 * HOUR_MS,
      );
      expect(staleIds).toEqual([]);
    },
  );
});
