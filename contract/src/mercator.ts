/** Web Mercator, as a unit square with its origin in the north-west. */

export interface Point {
  x: number;
  y: number;
}

export interface LatLng {
  lat: number;
  lng: number;
}

const RADIANS = Math.PI / 180;

export const project = ({ lat, lng }: LatLng): Point => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI),
});

export const unproject = ({ x, y }: Point): LatLng => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});
