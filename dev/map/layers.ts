import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import type { Palette } from './palettes';

export const STREET_MIN_ZOOM = 10;

type SourceName = 'world' | 'chicago';

function selectData(source: SourceName, sourceLayer: string) {
  return {
    id: `${source}-${sourceLayer}`,
    source,
    'source-layer': sourceLayer,
  };
}

export function createFill(
  source: SourceName,
  sourceLayer: string,
  color: string,
): LayerSpecification {
  return {
    ...selectData(source, sourceLayer),
    type: 'fill',
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

export function createLine(
  source: SourceName,
  sourceLayer: string,
  color: string,
  width: number | ExpressionSpecification,
): LineLayerSpecification {
  return {
    ...selectData(source, sourceLayer),
    type: 'line',
    layout: { 'line-cap': 'round' },
    paint: { 'line-color': color, 'line-width': width },
  };
}

export function createLabel(
  source: SourceName,
  sourceLayer: string,
  palette: Palette,
  layout: SymbolLayerSpecification['layout'],
): SymbolLayerSpecification {
  return {
    ...selectData(source, sourceLayer),
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': ['Inter-Medium'],
      ...layout,
    },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.halo,
      'text-halo-width': 1.2,
    },
  };
}

function selectRoadWidth(scale: number): ExpressionSpecification {
  return [
    'match',
    ['get', 'class'],
    ['motorway', 'trunk'],
    3 * scale,
    ['primary', 'secondary'],
    2.2 * scale,
    'service',
    0.5 * scale,
    scale,
  ];
}

/** Covers the world layers, whose shoreline is too coarse at street level. */
export function createStreetLayers(palette: Palette): LayerSpecification[] {
  return [
    {
      id: 'chicago-ground',
      type: 'fill',
      source: 'chicagoBounds',
      minzoom: STREET_MIN_ZOOM,
      paint: { 'fill-color': palette.urban, 'fill-antialias': false },
    },
    createFill('chicago', 'landuse', palette.park),
    createFill('chicago', 'water', palette.water),
    createFill('chicago', 'building', palette.building),
    createLine('chicago', 'road', palette.street, [
      'interpolate',
      ['exponential', 1.6],
      ['zoom'],
      STREET_MIN_ZOOM,
      selectRoadWidth(0.4),
      18,
      selectRoadWidth(14),
    ]),
    createLabel('chicago', 'road_label', palette, {
      'symbol-placement': 'line',
      'text-size': 11,
      'text-padding': 10,
    }),
    createLabel('chicago', 'place_label', palette, {
      'text-size': ['match', ['get', 'type'], 'city', 17, 13],
      'text-padding': 14,
    }),
  ];
}
