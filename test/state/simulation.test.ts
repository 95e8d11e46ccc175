import { describe, expect, it } from '@jest/globals';
import fc from 'fast-check';
import range from 'lodash/range';
import { Platform } from 'react-native';
import { checkInvariants, listStaleResortIds } from './simulation/invariants';
import { startSimulation } from './simulation/startSimulation';
import { anyStep, recoverFromFaults, STEPS } from './simulation/steps';

const STEP_COUNT = 1000;

// The presets run different seeds. Set SIMULATION_SEED_COUNT to try more than one in each.
const FIRST_SEED = Platform.OS === 'ios' ? 1 : 1001;
const SEEDS = range(FIRST_SEED, FIRST_SEED + Number(process.env.SIMULATION_SEED_COUNT ?? 1));

describe.each(SEEDS)(`${STEP_COUNT} random edits, restarts and faults from seed %i`, (seed) => {
  it('lose no saved record, restore nothing cleared, keep to the quota and recover', async () => {
    const simulation = await startSimulation();
    const steps = fc.sample(anyStep, { seed, numRuns: STEP_COUNT, unbiased: true });
    const stepNames: string[] = [];

    for (const { name, input } of steps) {
      stepNames.push(name);
      try {
        await STEPS[name].run(simulation, input);
        await simulation.app.waitUntilIdle();
        checkInvariants(simulation);
      } catch (cause) {
        const lastNames = stepNames.slice(-10).join(', ');
        throw new Error(`Step ${stepNames.length} failed. Last steps: ${lastNames}`, { cause });
      }
    }

    await recoverFromFaults(simulation);
    expect(listStaleResortIds(simulation)).toEqual([]);
  });
});
