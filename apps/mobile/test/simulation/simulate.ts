import assert from 'node:assert/strict';

import fc from 'fast-check';

import type { TestServer } from '../../../server/test/test-server';
import { StorageError } from '../../src/storage/storage-error';
import { dismissReassignedOrder } from '../../src/store/sync-thunks';
import { SaveError } from '../../src/sync/save-error';
import type { TestDevice } from '../device/test-device';
import { renewSubscription } from '../device/test-team';
import { createEnvironment, type SimulationEnvironment } from './environment';
import { FIELD_STEPS } from './field-steps';
import {
  assertCompletedOrdersUnchanged,
  assertConvergence,
  assertOutcomesFinal,
} from './invariants';
import { OFFICE_STEPS } from './office-steps';
import { NoTargetError } from './step-context';
import { SYSTEM_STEPS } from './system-steps';

const STEPS = { ...SYSTEM_STEPS, ...OFFICE_STEPS, ...FIELD_STEPS };
const STEP_COUNT = 60;

interface Step {
  name: string;
  choices: number[];
  /** A user action then happens between a pull's response and its storing. */
  isDuringPull: boolean;
}

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  name: fc.oneof(
    ...Object.entries(STEPS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
  ),
  choices: fc.array(fc.nat(839), { minLength: 4, maxLength: 4 }),
  isDuringPull: fc.constantFrom(false, false, false, false, true),
});

// A failing run shrinks by replacing steps with null.
const scenarioArbitrary = fc.array(fc.option(fc.noShrink(stepArbitrary), { freq: 1000 }), {
  minLength: STEP_COUNT,
  maxLength: STEP_COUNT,
});

async function runDuringPull(device: TestDevice, runAction: () => Promise<unknown>) {
  let action: Promise<unknown> | undefined;
  device.network.interceptNextRequest('/sync/pull', async (_config, forward) => {
    const response = await forward();
    await Promise.allSettled([(action ??= runAction())]);
    return response;
  });
  await device.sync();
  // A scheduled fault may have ended the sync before its pull.
  await (action ??= runAction());
}

async function runStep(
  environment: SimulationEnvironment,
  { name, choices, isDuringPull }: Step,
  index: number,
) {
  const remainingChoices = [...choices];
  function pickItem<Item>(items: readonly Item[]) {
    if (items.length === 0) throw new NoTargetError();
    return items[remainingChoices.shift()! % items.length];
  }
  const isOffice = (device: TestDevice) => device.getWorkingSet().member.role !== 'technician';
  const device = pickItem(
    name in OFFICE_STEPS ? environment.devices.filter(isOffice) : environment.devices,
  );
  const company = environment.companies.find(({ devices }) => devices.includes(device))!;
  const runAction = async () =>
    STEPS[name][1]({ environment, company, device, label: `Step ${index}`, pickItem });
  try {
    await (isDuringPull && !(name in SYSTEM_STEPS)
      ? runDuringPull(device, runAction)
      : runAction());
  } catch (error) {
    // The user is told that nothing was saved, so nothing is promised.
    if (![NoTargetError, SaveError, StorageError].some((type) => error instanceof type))
      throw error;
  }
  for (const killedDevice of environment.devices.filter(({ storage }) => storage.isKilled)) {
    await killedDevice.restart();
    assert.equal(killedDevice.getSession().status, 'ready');
  }
  if (name.startsWith('sync')) await assertCompletedOrdersUnchanged(environment, company);
}

async function syncWithoutFaults({ server, companies, devices }: SimulationEnvironment) {
  for (const { id } of companies) await renewSubscription(server, id);
  for (const { network, storage } of devices) {
    network.clearFaults();
    storage.clearFaults();
  }
  // The first round delivers every queue, and the second spreads the results.
  for (let round = 0; round < 2; round++) await Promise.all(devices.map((device) => device.sync()));
  for (const device of devices) {
    for (const orderId of device.getWorkingSet().retainedOrders.keys()) {
      await device.dispatch(dismissReassignedOrder(orderId));
    }
  }
}

/** Runs the scenario of `seed`. A failure is shrunk, and rejects with its remaining steps. */
export async function simulateSeed(server: TestServer, seed: number, { shrink = true } = {}) {
  let environment!: SimulationEnvironment;
  const property = fc.asyncProperty(scenarioArbitrary, async (steps) => {
    environment = await createEnvironment(server);
    for (const [index, step] of steps.entries()) if (step) await runStep(environment, step, index);
    await syncWithoutFaults(environment);
    assert.deepEqual(environment.serverErrorUrls, [], 'the server answered with a 5xx status');
    assertOutcomesFinal(environment);
    for (const company of environment.companies) await assertConvergence(environment, company);
  });
  await fc.assert(property, { seed, numRuns: 1, unbiased: true, endOnFailure: !shrink });
  return environment;
}
