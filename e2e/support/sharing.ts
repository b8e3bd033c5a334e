import { expect } from '@playwright/test';
import type { Device } from './Device';

/** Returns the last line of the text that the app passed to the share sheet. */
export async function readSharedLink(device: Device): Promise<string> {
  await expect.poll(() => device.listSystemRequests()).toHaveLength(1);
  const [request] = await device.listSystemRequests();
  return request?.value?.split('\n').at(-1) ?? '';
}
