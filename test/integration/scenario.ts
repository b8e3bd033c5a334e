import type { DisplayTag } from '../../src/domain/tag';
import type { ReferenceModel } from './ReferenceModel';
import type { SeededRandom } from './SeededRandom';
import type { ServerAccount } from './ServerAccount';
import type { SimulatedDevice } from './SimulatedDevice';
import { WEIGHTED_ENVIRONMENT_EVENTS } from './environmentEvents';
import { createList, createTag, WEIGHTED_USER_ACTIONS } from './userActions';

const STEP_COUNT = 80;

interface Scenario {
  account: ServerAccount;
  devices: SimulatedDevice[];
  model: ReferenceModel;
  otherUsersTags: DisplayTag[];
  random: SeededRandom;
}

export interface StepContext extends Scenario {
  device: SimulatedDevice;
}

export type Step = (context: StepContext) => Promise<void>;

/** Runs random user actions and faults on the devices, then lets every request complete. */
export async function runScenario(scenario: Scenario) {
  const { account, devices, random } = scenario;
  await syncDevices(scenario);
  for (const step of [createList, createTag, createTag]) {
    await step({ ...scenario, device: devices[0] });
  }
  await syncDevices(scenario);

  for (let index = 0; index < STEP_COUNT; index += 1) {
    const device = random.pickItem(devices);
    await account.ensureSignedIn(device);
    const step = random.pickWeighted(
      random.pickItem([WEIGHTED_USER_ACTIONS, WEIGHTED_ENVIRONMENT_EVENTS]),
    );
    await step({ ...scenario, device });
  }

  await syncDevices(scenario);
  for (const { network } of devices) {
    while (network.hasDelayedRequest()) {
      await network.deliverDelayedRequest();
    }
  }
  // This round also attaches a photo that was refused until the other device's removal arrived.
  await syncDevices(scenario);
}

async function syncDevices({ account, devices }: Scenario) {
  for (const device of devices) {
    // A device learns that its session was revoked only from a response.
    do {
      await account.ensureSignedIn(device);
      await device.setOnline(true);
      await device.returnToForeground();
      await device.completeRequests();
    } while (device.getToken() === null);
  }
}
