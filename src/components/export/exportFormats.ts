import type { DownloadExportData } from '../../api/generated';
import type { Hue } from '../../styles/colors';
import type { IconName } from '../common/Icon';

export interface ExportFormat {
  extension: DownloadExportData['path']['exportFormat'];
  mimeType: string;
  appearance: { icon: IconName; hue: Hue; title: string; description: string };
}

export const ARCHIVE_FORMAT: ExportFormat = {
  extension: 'zip',
  mimeType: 'application/zip',
  appearance: {
    icon: 'folder-zip-outline',
    hue: 'accent',
    title: 'Everything, with photos (ZIP)',
    description: 'A full copy of your account',
  },
};

export const EXPORT_FORMATS: ExportFormat[] = [
  ARCHIVE_FORMAT,
  {
    extension: 'geojson',
    mimeType: 'application/geo+json',
    appearance: {
      icon: 'code-json',
      hue: 'historical',
      title: 'GeoJSON',
      description: 'Best for importing again',
    },
  },
  {
    extension: 'kml',
    mimeType: 'application/vnd.google-earth.kml+xml',
    appearance: {
      icon: 'map-outline',
      hue: 'info',
      title: 'KML',
      description: 'For other map apps',
    },
  },
  {
    extension: 'csv',
    mimeType: 'text/csv',
    appearance: { icon: 'table', hue: 'place', title: 'CSV', description: 'For spreadsheets' },
  },
];
