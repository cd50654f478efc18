import { group, mean, min } from 'd3-array';
import { mapInSteps, type Steps } from '../market/steps';
import { indexSurroundings, metresBetween, type Position } from '../surroundings';

export interface SiteFacts {
  id: number;
  districtCode: string;
  yearBuilt: number | null;
  households: number | null;
  lat: number | null;
  lng: number | null;
  schoolDistanceM: number | null;
  /** Its middle-school district's rank, as a share of those ranked: small is good. */
  schoolRank: number | null;
}

/** What does not change with time. NaN where unknown. */
export interface Site {
  yearBuilt: number;
  households: number;
  latitude: number;
  longitude: number;
  stationDistance: number;
  centreDistance: number;
  schoolDistance: number;
  schoolRank: number;
  neighbourIds: number[];
}

const FARTHEST_STATION_M = 2000;
const NEIGHBOUR_RADIUS_M = 700;

// Fifty metres nearer means much at the door, and nothing a mile away.
const logDistance = (metres: number | null | undefined): number => Math.log((metres ?? NaN) + 200);

export function* describeSites(facts: SiteFacts[], stations: Position[]): Steps<Map<number, Site>> {
  const isLocated = (site: SiteFacts): site is SiteFacts & Position => site.lat !== null && site.lng !== null;
  const stationsAround = indexSurroundings(stations);
  const sites = new Map<number, Site>();

  for (const members of group(facts, ({ districtCode }) => districtCode.slice(0, 2)).values()) {
    const located = members.filter(isLocated);
    const sitesAround = indexSurroundings(located);
    const centre = { lat: mean(located, ({ lat }) => lat)!, lng: mean(located, ({ lng }) => lng)! };
    const toStation = new Map(
      yield* mapInSteps(located, (site) => [
        site.id,
        min(stationsAround(site, FARTHEST_STATION_M), ({ distanceM }) => distanceM),
      ]),
    );
    const knowsStations = [...toStation.values()].some((metres) => metres !== undefined);

    for (const site of members) {
      yield;
      const position = isLocated(site) ? site : null;
      const around = position ? sitesAround(position, NEIGHBOUR_RADIUS_M) : [];
      sites.set(site.id, {
        yearBuilt: site.yearBuilt ?? NaN,
        households: site.households || NaN,
        latitude: site.lat ?? NaN,
        longitude: site.lng ?? NaN,
        stationDistance:
          position && knowsStations ? logDistance(toStation.get(site.id) ?? FARTHEST_STATION_M) : NaN,
        centreDistance: logDistance(position && metresBetween(position, centre)),
        schoolDistance: logDistance(site.schoolDistanceM),
        schoolRank: site.schoolRank ?? NaN,
        neighbourIds: around.map(({ place }) => place.id).filter((id) => id !== site.id),
      });
    }
  }
  return sites;
}
