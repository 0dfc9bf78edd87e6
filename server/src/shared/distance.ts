export type Coordinates = { lat: number; lng: number };

export const DISTANCE_BANDS = ['<2', '2–5', '5–10', '10+'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function calculateDistanceKm(origin: Coordinates, destination: Coordinates): number {
  const latitudeSine = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeSine = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function getDistanceBand(distanceKm: number): DistanceBand {
  if (distanceKm < 2) return '<2';
  if (distanceKm < 5) return '2–5';
  if (distanceKm < 10) return '5–10';
  return '10+';
}
