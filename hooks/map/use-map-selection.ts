import { useState } from 'react';

import { useAndroidBack } from '@/hooks/app/use-android-back';
import type { Event, MapCell, MapContent } from '@/types/api.generated';

export type MapSelection = {
  hasSelection: boolean;
  cell: MapCell | undefined;
  events: Event[];
  selectCell(cell: MapCell): void;
  selectEvents(events: Event[]): void;
  clearSelection(): void;
};

/**
 * The cell or the events in the preview sheet. Only ids are stored, so the sheet follows each
 * refetch of content. Android back clears the selection.
 */
export function useMapSelection(content: MapContent | undefined): MapSelection {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const cell = content?.cells.find(({ geohash5 }) => selectedIds.includes(geohash5));
  const events = content?.events.filter(({ id }) => selectedIds.includes(id)) ?? [];
  const hasSelection = cell !== undefined || events.length > 0;
  const clearSelection = () => setSelectedIds([]);
  useAndroidBack(hasSelection, clearSelection);

  return {
    hasSelection,
    cell,
    events,
    selectCell: ({ geohash5 }) => setSelectedIds([geohash5]),
    selectEvents: (selectedEvents) => setSelectedIds(selectedEvents.map(({ id }) => id)),
    clearSelection,
  };
}
