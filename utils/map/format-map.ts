import type { Event, MapCell } from '@/types/api.generated';
import { formatCount } from '@/utils/text/format-number';

export function countProfiles(cells: MapCell[]): number {
  return cells.reduce((total, cell) => total + cell.profileCount, 0);
}

/** "25 people" */
export function formatProfileCount(cells: MapCell[]): string {
  return formatCount(countProfiles(cells), 'person', 'people');
}

/** "12 people near Williamsburg", or "19 people in 2 areas" */
export function describeCells(cells: MapCell[]): string {
  const location =
    cells.length === 1 ? `near ${cells[0]?.neighborhoodLabel}` : `in ${cells.length} areas`;
  return `${formatProfileCount(cells)} ${location}`;
}

/** The title of a single event, "2 events at The Parlor Room", or "3 events near Bed-Stuy" */
export function describeEvents(events: Event[]): string {
  const [firstEvent] = events;
  if (!firstEvent) return '';
  if (events.length === 1) return firstEvent.title;
  return events.every(({ venueName }) => venueName === firstEvent.venueName)
    ? `${events.length} events at ${firstEvent.venueName}`
    : `${events.length} events near ${firstEvent.neighborhoodLabel}`;
}
