import type { MapStyleElement } from 'react-native-maps';
import type { MapPalette } from '../../services/map';

const HIDDEN = [{ visibility: 'off' }];

/** Hides every icon of the base map, so that tags are the only pins. A later rule wins. */
export function buildGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  const mainRoadRules = ['road.arterial', 'road.highway'].flatMap(featureType => [
    { featureType, elementType: 'geometry.fill', stylers: [{ color: palette.mainRoad }] },
    {
      featureType,
      elementType: 'geometry.stroke',
      stylers: palette.mainRoadStroke === null ? HIDDEN : [{ color: palette.mainRoadStroke }],
    },
  ]);
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    {
      featureType: 'administrative.country',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.label }, { weight: 0.5 }],
    },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: palette.park }] },
    { featureType: 'road.local', elementType: 'geometry', stylers: [{ color: palette.localRoad }] },
    ...mainRoadRules,
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
  ];
}
