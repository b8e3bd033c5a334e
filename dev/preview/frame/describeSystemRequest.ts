import type { SystemRequest } from '../deviceState';

const REQUEST_LABELS: Record<SystemRequest['type'], string> = {
  shareText: 'Shared',
  shareFile: 'Shared the file',
  openUrl: 'Opened',
  openSettings: 'Opened the system settings',
};

export function describeSystemRequest({ type, value }: SystemRequest): string {
  return `${REQUEST_LABELS[type]} ${value}`.trim();
}
