import { CITIES, type City } from './cities';

export interface Position {
  lat: number;
  lng: number;
}

export const KM_PER_LATITUDE_DEGREE = 111.195;
/** A position farther than this from a city's centre does not belong to that city. */
export const MAX_CITY_DISTANCE_KM = 50;

export function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The equirectangular approximation that the server uses. */
export function computeDistanceKm(origin: Position, destination: Position): number {
  return Math.hypot(
    (destination.lat - origin.lat) * KM_PER_LATITUDE_DEGREE,
    (destination.lng - origin.lng) * getKmPerLongitudeDegree(origin.lat),
  );
}

/** Rounds to 3 decimals, about 100 m, so that no exact device position leaves the phone. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function readPosition({ lat, lng }: Partial<Position>): Position | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

export function isNearCity(position: Position, city: City): boolean {
  return computeDistanceKm(city, position) <= MAX_CITY_DISTANCE_KM;
}

/** Returns undefined for a position that is near no city, such as one abroad. */
export function findNearestCity(position: Position): City | undefined {
  return CITIES.filter((city) => isNearCity(position, city)).sort(
    (first, second) => computeDistanceKm(first, position) - computeDistanceKm(second, position),
  )[0];
}
