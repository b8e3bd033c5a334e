import type { Locator, Page } from '@playwright/test';
import type { Device } from './Device';

const DRAG_START_DELAY_MS = 400;
const ROW_SHIFT_DURATION_MS = 300;

export async function openList(device: Device, name: string) {
  await device.openTab('Lists');
  await device.page.getByRole('button', { name, exact: true }).click();
}

/** The rows of List detail, whose names start with their number. */
export function locateListRows(page: Page): Locator {
  return page.getByRole('button', { name: /^\d+\. / });
}

/** Moves a row of List detail by its handle, and leaves the mouse button pressed. */
export async function dragRowWithoutDrop(page: Page, fromIndex: number, toIndex: number) {
  const handles = page.getByRole('button', { name: /^Reorder / });
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  if (target === null) {
    throw new Error(`The row at toIndex ${toIndex} is not visible`);
  }
  await page.mouse.down();
  await page.waitForTimeout(DRAG_START_DELAY_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.waitForTimeout(ROW_SHIFT_DURATION_MS);
}
