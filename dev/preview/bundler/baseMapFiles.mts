import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import type { Feature, Position } from 'geojson';
import { PbfReader } from 'pbf';
import { merge } from 'topojson-client';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Which features of the vector tiles the map draws, and as which `kind`. */
const STREET_LAYERS = [
  { kind: 'park', layerName: 'landuse', classes: ['park', 'wood', 'cemetery'] },
  { kind: 'water', layerName: 'water' },
  { kind: 'localRoad', layerName: 'road', classes: ['street', 'link', 'motorway_link'] },
  {
    kind: 'mainRoad',
    layerName: 'road',
    classes: ['motorway', 'trunk', 'primary', 'secondary', 'tertiary'],
  },
  { kind: 'roadLabel', layerName: 'road_label', classes: ['primary', 'secondary', 'tertiary'] },
  { kind: 'districtLabel', layerName: 'place_label', classes: ['neighbourhood', 'suburb'] },
  { kind: 'townLabel', layerName: 'place_label', classes: ['city', 'town'] },
];

// The land outline has no lakes and the tiles end just off the shore. This approximate outline
// adds the rest of Lake Michigan.
// prettier-ignore
const LAKE_MICHIGAN_OUTLINE = [
  [-87.585, 41.966], [-87.585, 41.81], [-87.565, 41.775], [-87.52, 41.72], [-87.4, 41.64],
  [-87.2, 41.62], [-86.82, 41.76], [-86.5, 42.1], [-86.27, 42.42], [-86.21, 42.85],
  [-86.53, 43.6], [-86.43, 43.82], [-86.51, 44.05], [-86.25, 44.4], [-86.24, 44.7],
  [-85.6, 45.17], [-85.38, 45.26], [-84.95, 45.75], [-85.4, 46.09], [-86.3, 45.93],
  [-86.98, 45.28], [-87.48, 44.5], [-87.7, 43.85], [-87.89, 43.25], [-87.88, 43],
  [-87.76, 42.78], [-87.82, 42.6], [-87.83, 42.3], [-87.67, 42.06], [-87.645, 41.966],
  [-87.585, 41.966],
];

function readTileFeatures(tilePath: string): Feature[] {
  const [zoom = 0, column = 0, row = 0] = path.basename(tilePath, '.mvt').split('-').map(Number);
  const { layers } = new VectorTile(new PbfReader(readFileSync(tilePath)));
  return STREET_LAYERS.flatMap(({ kind, layerName, classes }) => {
    const layer = layers[layerName];
    if (layer === undefined) {
      return [];
    }
    return Array.from({ length: layer.length }, (_, index) => layer.feature(index))
      .filter(
        ({ properties }) => classes?.includes(`${properties.class ?? properties.type}`) ?? true,
      )
      .map(feature => ({
        type: 'Feature' as const,
        geometry: feature.toGeoJSON(column, row, zoom).geometry,
        properties: { kind, name: feature.properties.name },
      }));
  });
}

function buildStreetFeatures(): Feature[] {
  const packageDirectory = path.dirname(resolveModule('@mapbox/mvt-fixtures/package.json'));
  const tileDirectory = path.join(packageDirectory, 'real-world/chicago');
  const lake: Feature = {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [LAKE_MICHIGAN_OUTLINE] },
    properties: { kind: 'water' },
  };
  const tileNames = readdirSync(tileDirectory);
  return [lake, ...tileNames.flatMap(name => readTileFeatures(path.join(tileDirectory, name)))];
}

/** Removes the jump from 180 to -180, which a planar renderer draws as a line across the map. */
function unwrapRing(ring: Position[]): Position[] {
  let previousLng = 0;
  return ring.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

function buildLandFeatures(): Feature[] {
  const topologyText = readFileSync(resolveModule('world-atlas/land-50m.json'), 'utf8');
  const topology = JSON.parse(topologyText) as Topology<{ land: GeometryCollection }>;
  const land = merge(topology, topology.objects.land.geometries as MultiPolygon[]);
  return land.coordinates.map(rings => ({
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: rings.map(unwrapRing) },
    properties: {},
  }));
}

function writeFeatures(outputPath: string, features: Feature[]): void {
  writeFileSync(outputPath, JSON.stringify({ type: 'FeatureCollection', features }));
}

/** Converts the map data of two npm packages to the GeoJSON files that the map style loads. */
export function writeBaseMapFiles(outputDirectory: string): void {
  mkdirSync(outputDirectory, { recursive: true });
  writeFeatures(path.join(outputDirectory, 'land.json'), buildLandFeatures());
  writeFeatures(path.join(outputDirectory, 'streets.json'), buildStreetFeatures());
}
