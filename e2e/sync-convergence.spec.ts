import fc from 'fast-check';

import { countOutboxChanges } from '@/lib/sync/outbox-status';

import { NETWORK_FAULTS, sortById, SyncDevice } from './support/sync-device';
import { ACTIONS, ExpectedRecords, resolveRejections, type Step } from './support/sync-simulation';
import { expect, test } from './support/test';
import { TestUser } from './support/test-user';

const SEED = Number(process.env.SYNC_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);
const STEP_COUNT = 150;
/** A discard can release a waiting change that is then rejected in turn. */
const SETTLING_ROUND_COUNT = 5;

const stepArbitrary = fc.record<Step>({
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as Step['action'][])) },
    { weight: 1, arbitrary: fc.constantFrom<Step['action']>('push', 'pull', 'editOwnField') },
  ),
  deviceIndex: fc.nat(2),
  choice: fc.nat(999),
  fault: fc.constantFrom(...NETWORK_FAULTS),
});

async function settleDevices(devices: SyncDevice[]) {
  for (let round = 0; round < SETTLING_ROUND_COUNT; round++) {
    for (const device of devices) {
      await resolveRejections(device);
      await device.sync();
    }
  }
}

async function checkConvergence(steps: Step[]) {
  const user = await TestUser.createOnboarded();
  const devices = await Promise.all([0, 1, 2].map(() => SyncDevice.signIn(user)));
  const expected = new ExpectedRecords();

  for (const step of steps) {
    const device = devices[step.deviceIndex]!;
    await ACTIONS[step.action]({ ...step, device, expected, accountId: user.defaultAccountId });
  }
  await settleDevices(devices);

  const records = [...(await user.listRows('transactions')), ...(await user.listRows('entries'))];
  expect(sortById(records)).toMatchObject(sortById(expected.listLiveRows()));
  for (const table of ['transactions', 'entries', 'categories', 'people'] as const) {
    const serverRows = sortById(await user.listRows(table));
    for (const device of devices) {
      expect(await device.listRows(table)).toEqual(serverRows);
    }
  }
  for (const device of devices) {
    const counts = await countOutboxChanges(device.store.database.reader);
    expect(counts).toEqual({ pendingCount: 0, rejectedCount: 0 });
    await device.stop();
  }
}

test('three devices on a faulty network end equal to the server, with every write kept once', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT });

  await fc.assert(fc.asyncProperty(stepsArbitrary, checkConvergence), {
    seed: SEED,
    numRuns: RUN_COUNT,
    unbiased: true,
    endOnFailure: true,
  });
});
