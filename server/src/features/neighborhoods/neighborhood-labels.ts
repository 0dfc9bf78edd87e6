import { eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { neighborhoodLabels } from '../../database/schema/profiles';
import { findNearestLocalityName } from '../../lib/gazetteer';
import { getCellCenter } from '../../lib/geohash';
import type { AppContext } from '../app-context';

const selectLabel = definePreparedQuery((database) =>
  database
    .select()
    .from(neighborhoodLabels)
    .where(eq(neighborhoodLabels.geohash5, sql.placeholder('geohash5'))),
);

export function getDefaultNeighborhoodLabel(geohash5: string): string {
  return findNearestLocalityName(getCellCenter(geohash5));
}

/** Returns the stored label, which an admin can edit, or else the default one. */
export function getNeighborhoodLabel({ database }: AppContext, geohash5: string): string {
  return selectLabel(database).get({ geohash5 })?.label ?? getDefaultNeighborhoodLabel(geohash5);
}

export function storeNeighborhoodLabel(context: AppContext, geohash5: string): void {
  const label = getNeighborhoodLabel(context, geohash5);
  context.database
    .insert(neighborhoodLabels)
    .values({ geohash5, label })
    .onConflictDoNothing()
    .run();
}
