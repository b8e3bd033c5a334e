import { PreferenceGroup } from '../../../components/common/PreferenceGroup';
import { CaptionedRow, type CaptionedRowProps } from './CaptionedRow';

const SOURCES: CaptionedRowProps[] = [
  {
    icon: 'google-maps',
    hue: 'accent',
    title: 'Google Maps',
    caption: 'Takeout ZIP or My Maps KML',
  },
  {
    icon: 'map-marker-multiple-outline',
    hue: 'historical',
    title: 'Mapstr',
    caption: 'Your ZIP or GeoJSON export',
  },
  {
    icon: 'compass-outline',
    hue: 'info',
    title: 'Organic Maps, OsmAnd and others',
    caption: 'KML, KMZ, GPX or GeoJSON',
  },
  {
    icon: 'table',
    hue: 'place',
    title: 'A spreadsheet',
    caption: 'CSV with name, latitude and longitude',
  },
];

export function SupportedSources() {
  return (
    <PreferenceGroup>
      {SOURCES.map(source => (
        <CaptionedRow key={source.title} {...source} />
      ))}
    </PreferenceGroup>
  );
}
