import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import satelliteUrl from './data/satellite.jpg?url';
import {
  createFill,
  createLabel,
  createLine,
  createStreetLayers,
  STREET_MIN_ZOOM,
} from './layers';
import { PALETTES, type Palette, type PaletteName } from './palettes';

type Box = [west: number, south: number, east: number, north: number];
type Position = [lng: number, lat: number];

const MERCATOR_BOX: Box = [-180, -85.051129, 180, 85.051129];
const CHICAGO_BOX: Box = [-87.802734, 41.771312, -87.583008, 41.967659];

function getCorners([west, south, east, north]: Box): [
  Position,
  Position,
  Position,
  Position,
] {
  return [
    [west, north],
    [east, north],
    [east, south],
    [west, south],
  ];
}

function createLandLayers(palette: Palette): LayerSpecification[] {
  return [
    createFill('world', 'land', palette.land),
    createFill('world', 'urban', palette.urban),
    createLine('world', 'river', palette.water, 1),
    createFill('world', 'lake', palette.water),
  ];
}

const SATELLITE_LAYER: LayerSpecification = {
  id: 'satellite',
  type: 'raster',
  source: 'satellite',
  // Beyond this zoom one pixel of the image fills the screen.
  maxzoom: 9,
  paint: { 'raster-fade-duration': 0 },
};

function createLayers(name: PaletteName): LayerSpecification[] {
  const palette = PALETTES[name];
  return [
    {
      id: 'ocean',
      type: 'background',
      paint: { 'background-color': palette.water },
    },
    ...createLandLayers(palette),
    ...(name === 'satellite' ? [SATELLITE_LAYER] : []),
    createLine('world', 'road', palette.highway, [
      'interpolate',
      ['linear'],
      ['zoom'],
      4,
      0.6,
      12,
      3,
    ]),
    createLine('world', 'border', palette.border, 0.8),
    createLabel('world', 'city', palette, {
      'text-size': ['step', ['get', 'population'], 11.5, 500_000, 13],
      'symbol-sort-key': ['-', ['get', 'population']],
      'text-padding': 14,
    }),
    {
      ...createLabel('world', 'country', palette, {
        'text-font': ['Inter-SemiBold'],
        'text-size': 13,
        'symbol-sort-key': ['get', 'minZoom'],
        'text-padding': 10,
      }),
      filter: ['<=', ['get', 'minZoom'], ['+', ['zoom'], 1.8]],
      maxzoom: 7,
    },
    ...createStreetLayers(palette),
  ];
}

export function createBlankStyle(name: PaletteName): StyleSpecification {
  return {
    version: 8,
    name,
    projection: { type: 'globe' },
    sources: {},
    layers: [],
  };
}

/** Without `glyphs`, MapLibre draws labels from the document's fonts. */
export function createStyle(name: PaletteName): StyleSpecification {
  const chicagoCorners = getCorners(CHICAGO_BOX);
  return {
    version: 8,
    name,
    projection: { type: 'globe' },
    sources: {
      world: {
        type: 'vector',
        tiles: [`pmtiles://world/{z}/{x}/{y}`],
        maxzoom: 6,
      },
      chicago: {
        type: 'vector',
        tiles: [`pmtiles://chicago/{z}/{x}/{y}`],
        bounds: CHICAGO_BOX,
        minzoom: STREET_MIN_ZOOM,
        maxzoom: 13,
      },
      chicagoBounds: {
        type: 'geojson',
        data: {
          type: 'Polygon',
          coordinates: [[...chicagoCorners, chicagoCorners[0]]],
        },
      },
      ...(name === 'satellite' && {
        satellite: {
          type: 'image',
          url: satelliteUrl,
          coordinates: getCorners(MERCATOR_BOX),
        },
      }),
    },
    layers: createLayers(name),
  };
}
