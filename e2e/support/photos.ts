import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/servers/environment';

export function getSeedPhotoPath(fileName: string): string {
  return path.join(PROJECT_DIRECTORY, 'dev/seed/photos', fileName);
}
