import Flatbush from 'flatbush';

export interface Position {
  lat: number;
  lng: number;
}

const METRES_PER_DEGREE = 111_195;
const eastwardScale = (lat: number): number => Math.cos((lat * Math.PI) / 180);

/** In a straight line, for places that are near each other. */
export const metresBetween = (a: Position, b: Position): number =>
  Math.round(Math.hypot(a.lat - b.lat, (a.lng - b.lng) * eastwardScale(a.lat)) * METRES_PER_DEGREE);

/** Gives the places within a distance of a point, each with its own. */
export function indexSurroundings<Place extends Position>(places: Place[]) {
  const index = places.length > 0 ? new Flatbush(places.length) : undefined;
  for (const { lat, lng } of places) index?.add(lng, lat);
  index?.finish();

  return (centre: Position, radiusM: number): { place: Place; distanceM: number }[] => {
    const north = radiusM / METRES_PER_DEGREE;
    const east = north / eastwardScale(centre.lat);
    const boxed = index?.search(centre.lng - east, centre.lat - north, centre.lng + east, centre.lat + north);
    return (boxed ?? [])
      .map((at) => ({ place: places[at]!, distanceM: metresBetween(centre, places[at]!) }))
      .filter(({ distanceM }) => distanceM <= radiusM);
  };
}
