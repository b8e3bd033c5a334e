import type { Step, StepContext } from './scenario';

const HOUR_MS = 3_600_000;

async function deliverResponses({ device, random }: StepContext) {
  for (let count = random.drawInteger(4); count >= 0; count -= 1) {
    await device.runAction(() => device.network.deliverResponse());
  }
}

/** Leaves the response in flight, so that the next user actions race with it. */
function deliverRequest({ device }: StepContext) {
  return device.runAction(() => device.network.deliverRequest());
}

function dropRequest({ device }: StepContext) {
  return device.runAction(() => device.network.failRequest());
}

async function dropResponse(context: StepContext) {
  await deliverRequest(context);
  await dropRequest(context);
}

function delayRequest(context: StepContext) {
  const { device } = context;
  // The server orders capped edits by arrival, so it cannot recognize a delayed one.
  return device.hasClockJumpedForward
    ? dropRequest(context)
    : device.runAction(() => device.network.delayRequest());
}

function deliverDelayedRequest({ device }: StepContext) {
  return device.network.deliverDelayedRequest();
}

function disconnect({ device }: StepContext) {
  return device.setOnline(false);
}

async function reconnect({ device }: StepContext) {
  await device.setOnline(true);
  await device.returnToForeground();
}

async function completeSync(context: StepContext) {
  await reconnect(context);
  await context.device.completeRequests();
}

function restartApp({ device }: StepContext) {
  return device.restartApp();
}

async function crashWhileStoringResponse({ device, random }: StepContext) {
  device.killAfterStorageCalls(random.drawInteger(5));
  await device.runAction(() => device.network.deliverResponse());
  await device.restartApp();
}

function revokeSession({ account, device }: StepContext) {
  return account.revokeSession(device);
}

async function changeClock({ device, random }: StepContext) {
  const jumpMs = random.pickItem([-24 * HOUR_MS, -HOUR_MS, HOUR_MS]);
  device.clockSkewMs += jumpMs;
  device.hasClockJumpedForward ||= jumpMs > 0;
}

export const INITIAL_CLOCK_SKEWS_MS = [0, 0, HOUR_MS, -HOUR_MS, 365 * 24 * HOUR_MS];

export const WEIGHTED_ENVIRONMENT_EVENTS: [number, Step][] = [
  [14, deliverResponses],
  [4, deliverRequest],
  [2, dropRequest],
  [5, dropResponse],
  [7, delayRequest],
  [2, deliverDelayedRequest],
  [2, disconnect],
  [7, reconnect],
  [6, completeSync],
  [2, restartApp],
  [3, crashWhileStoringResponse],
  [1, revokeSession],
  [1, changeClock],
];
