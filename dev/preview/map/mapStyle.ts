import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { MapPalette } from '../../../src/services/map';

function selectStreetFeatures(kind: string) {
  const filter: ExpressionSpecification = ['==', ['get', 'kind'], kind];
  return { id: kind, source: 'streets', filter };
}

function buildRoadLayer(kind: string, color: string, widthAtZoom14: number): LayerSpecification {
  const widthStops = [9, widthAtZoom14 / 8, 14, widthAtZoom14, 18, widthAtZoom14 * 6];
  return {
    ...selectStreetFeatures(kind),
    type: 'line',
    minzoom: kind === 'localRoad' ? 11 : 9,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], ...widthStops],
    },
  };
}

function buildLabelLayer(
  kind: string,
  palette: MapPalette,
  minzoom: number,
  layout: SymbolLayerSpecification['layout'],
): LayerSpecification {
  return {
    ...selectStreetFeatures(kind),
    type: 'symbol',
    minzoom,
    // The style has no `glyphs` URL, so MapLibre draws labels with a local font.
    layout: { 'text-field': ['get', 'name'], 'text-font': ['Inter Medium'], ...layout },
    paint: { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1.5 },
  };
}

function buildBaseMapLayers(palette: MapPalette): LayerSpecification[] {
  const mainRoadStroke = palette.mainRoadStroke ?? palette.land;
  return [
    { id: 'ocean', type: 'background', paint: { 'background-color': palette.water } },
    { id: 'land', source: 'land', type: 'fill', paint: { 'fill-color': palette.land } },
    { ...selectStreetFeatures('park'), type: 'fill', paint: { 'fill-color': palette.park } },
    { ...selectStreetFeatures('water'), type: 'fill', paint: { 'fill-color': palette.water } },
    buildRoadLayer('localRoad', palette.localRoad, 3.5),
    { ...buildRoadLayer('mainRoad', mainRoadStroke, 7.5), id: 'mainRoadStroke' },
    buildRoadLayer('mainRoad', palette.mainRoad, 5.5),
    buildLabelLayer('roadLabel', palette, 13.5, { 'symbol-placement': 'line', 'text-size': 10 }),
    buildLabelLayer('districtLabel', palette, 11, {
      'text-size': 10,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.1,
      'text-padding': 28,
    }),
    { ...buildLabelLayer('townLabel', palette, 8, { 'text-size': 13 }), maxzoom: 11 },
  ];
}

export function buildMapStyle(palette: MapPalette, hasBaseMap: boolean): StyleSpecification {
  const commonStyle = { version: 8, transition: { duration: 0 } } as const;
  if (!hasBaseMap) {
    return {
      ...commonStyle,
      sources: {},
      layers: [{ id: 'land', type: 'background', paint: { 'background-color': palette.land } }],
    };
  }
  return {
    ...commonStyle,
    sources: {
      land: { type: 'geojson', data: `${import.meta.env.BASE_URL}land.json`, maxzoom: 8 },
      streets: { type: 'geojson', data: `${import.meta.env.BASE_URL}streets.json`, maxzoom: 15 },
    },
    layers: buildBaseMapLayers(palette),
  };
}
