import { eq, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { neighborhoodLabels } from '../../database/schema/profiles';
import { findNearestLocality } from '../../lib/gazetteer';
import { getCellCenter } from '../../lib/geohash';
import type { AppContext } from '../app-context';

type CellLabel = typeof neighborhoodLabels.$inferSelect;

const selectLabel = definePreparedQuery((database) =>
  database
    .select()
    .from(neighborhoodLabels)
    .where(eq(neighborhoodLabels.geohash5, sql.placeholder('geohash5'))),
);

export function getDefaultNeighborhoodLabel(geohash5: string): string {
  return findNearestLocality(getCellCenter(geohash5)).name;
}

/** An admin's correction comes first, then the name that a user chose, then the cell's label. */
export function resolveNeighborhoodLabel(
  geohash5: string,
  cellLabel: CellLabel | null | undefined,
  chosenLabel: string | null,
): string {
  if (cellLabel?.isCorrected) return cellLabel.label;
  return chosenLabel ?? cellLabel?.label ?? getDefaultNeighborhoodLabel(geohash5);
}

export function getNeighborhoodLabel(
  { database }: AppContext,
  geohash5: string,
  chosenLabel: string | null = null,
): string {
  return resolveNeighborhoodLabel(geohash5, selectLabel(database).get({ geohash5 }), chosenLabel);
}

export function findCorrectedLabel({ database }: AppContext, geohash5: string): string | undefined {
  const cellLabel = selectLabel(database).get({ geohash5 });
  if (!cellLabel) return undefined;
  const { label, isCorrected } = cellLabel;
  return (isCorrected ?? label !== getDefaultNeighborhoodLabel(geohash5)) ? label : undefined;
}

export function storeNeighborhoodLabel(context: AppContext, geohash5: string): void {
  const label = getNeighborhoodLabel(context, geohash5);
  context.database
    .insert(neighborhoodLabels)
    .values({ geohash5, label, isCorrected: false })
    .onConflictDoNothing()
    .run();
}
