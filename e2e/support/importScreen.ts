import type { Device } from './Device';

export async function openImportScreen(device: Device) {
  await device.openTab('Profile');
  await device.page.getByRole('button', { name: 'Import places' }).click();
}

export function chooseImportFile(device: Device, name: string, content: string | Buffer) {
  const button = device.page.getByRole('button', { name: /^Choose (another )?file$/ });
  const mimeType = 'application/octet-stream';
  return device.pickDocument(button, { name, mimeType, buffer: Buffer.from(content) });
}
