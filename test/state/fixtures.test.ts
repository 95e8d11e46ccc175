import { describe, expect, it } from '@jest/globals';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import expectedUser from '../fixtures/phone/v1/expectedUser.json';
import { createFakePhone } from '../support/fakePhone';
import { launchOfflineRuntime } from '../support/runtimeHarness';

function launchOnFixture(directoryName: string) {
  const phone = createFakePhone();
  const path = join(__dirname, '../fixtures/phone', directoryName, 'database.sql');
  phone.databaseFile.executeSql(readFileSync(path, 'utf8'));
  return launchOfflineRuntime(phone);
}

describe('a phone database saved by format version 1', () => {
  it('opens with every user record', async () => {
    const app = await launchOnFixture('v1');

    expect(app.state.storageProblem).toBeNull();
    expect(app.state.user).toMatchObject(expectedUser);
  });

  it('keeps every user record through an edit and a restart', async () => {
    const app = await launchOnFixture('v1');

    app.actions.toggleFavourite('zermatt');
    await app.restartProcess();

    const favouriteIds = [...expectedUser.favouriteIds, 'zermatt'];
    expect(app.state.user).toMatchObject({ ...expectedUser, favouriteIds });
  });

  it('opens with its cached conditions', async () => {
    const { conditions } = (await launchOnFixture('v1')).state;

    expect(Object.keys(conditions).sort()).toEqual(['el-colorado', 'la-parva']);
    expect(conditions['la-parva']).toMatchObject({
      fetchedAt: '2027-01-08T09:00:00.000Z',
      utcOffsetSeconds: -10_800,
      snowBaseCm: 120,
      snowfall72hCm: 15,
      snowfallSoFarCm: 3,
    });
    expect(conditions['la-parva']?.days).toHaveLength(28);
    expect(conditions['la-parva']?.days).toContainEqual({
      date: '2027-01-07',
      snowfallCm: 12,
      precipitationMm: 17,
      tMinC: -9,
      tMaxC: -2,
      windMaxKmh: 35,
      gustMaxKmh: 60,
      sunshineHours: 4,
    });
  });
});
