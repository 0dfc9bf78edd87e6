import { neighborhoodLabels } from '../../src/database/schema/profiles';
import type { AppContext } from '../../src/features/app-context';
import { encodeGeohash } from '../../src/lib/geohash';

const BED_STUY = { label: 'Bed-Stuy', lat: 40.681, lng: -73.942, weight: 10 };

/** One per geohash5 cell. weight is the relative number of sample users. */
export const SAMPLE_NEIGHBORHOODS = [
  BED_STUY,
  { label: 'Park Slope', lat: 40.676, lng: -73.977, weight: 8 },
  { label: 'Williamsburg', lat: 40.712, lng: -73.948, weight: 8 },
  { label: 'Bushwick', lat: 40.685, lng: -73.908, weight: 5 },
  { label: 'Ridgewood', lat: 40.705, lng: -73.903, weight: 3 },
  { label: 'Brooklyn Heights', lat: 40.701, lng: -73.988, weight: 3 },
  { label: 'Flatbush', lat: 40.64, lng: -73.951, weight: 3 },
  { label: 'Kensington', lat: 40.64, lng: -73.974, weight: 2 },
  { label: 'Sunset Park', lat: 40.642, lng: -74.013, weight: 1 },
  { label: 'Astoria', lat: 40.764, lng: -73.924, weight: 1 },
];

/** The gazetteer lacks Bed-Stuy, so its cell is corrected as an admin would. */
export function storeSampleLabels({ database }: AppContext): void {
  const { label } = BED_STUY;
  database
    .insert(neighborhoodLabels)
    .values({ geohash5: encodeGeohash(BED_STUY, 5), label, isCorrected: true })
    .onConflictDoUpdate({ target: neighborhoodLabels.geohash5, set: { label } })
    .run();
}
