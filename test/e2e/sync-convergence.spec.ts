import { getAdapter } from 'axios';
import fc from 'fast-check';

import { reconcileSeasons } from '@/domain/seasons';
import { SyncDevice } from '@test/support/sync-device';

import { getNextApiUrl } from './support/addresses';
import { expect, test } from './support/fixtures';
import { scenarioArbitrary, SyncScenario } from './support/sync-scenario';
import { TestUser } from './support/test-user';

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 8);
const MAX_SETTLE_ROUNDS = 5;

function launchDevice({ id, session: { token } }: TestUser): Promise<SyncDevice> {
  return SyncDevice.launch({
    userId: id,
    token,
    apiUrl: getNextApiUrl(),
    httpAdapter: getAdapter('fetch'),
  });
}

/** Syncs each device in turn until a whole round has nothing to push. */
async function settleDevices(devices: SyncDevice[]): Promise<void> {
  for (let round = 0; round < MAX_SETTLE_ROUNDS; round++) {
    let pendingCount = 0;
    for (const device of devices) {
      pendingCount += device.state.pendingCount;
      expect(await device.sync()).toBe(true);
      pendingCount += device.state.pendingCount;
    }
    if (pendingCount === 0) return;
  }
  throw new Error(`The devices still had changes after ${MAX_SETTLE_ROUNDS} rounds`);
}

for (let seed = FIRST_SEED; seed < FIRST_SEED + SEED_COUNT; seed++) {
  test(`devices converge and lose no edit (seed ${seed})`, async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async ({ deviceCount, steps }) => {
      const user = await TestUser.signIn();
      const newDevice = await launchDevice(user);
      const devices = await Promise.all(
        Array.from({ length: deviceCount }, () => launchDevice(user)),
      );
      try {
        const scenario = new SyncScenario(devices);
        for (const step of steps) await scenario.runStep(step);
        await settleDevices([...devices, newDevice]);

        const { library } = newDevice;
        for (const device of devices) {
          expect(device.state.rejections).toEqual([]);
          expect({ ...device.library, survivingIds: null }).toEqual({
            ...library,
            survivingIds: null,
          });
        }
        expect(reconcileSeasons(library)).toEqual([]);
        expect(scenario.model.findViolations(library)).toEqual([]);
      } finally {
        await Promise.all([...devices, newDevice].map((device) => device.close()));
      }
    });
    // Shrinking takes hundreds of runs, so it is done only on request.
    await fc.assert(property, {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !process.env.SYNC_SHRINK,
      includeErrorInReport: true,
    });
  });
}
