export interface Coordinate {
  lat: number;
  lng: number;
}

/** Degrees. After normalisation, `west > east` means that the box crosses 180°. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapCamera {
  center: Coordinate;
  zoom: number;
}
