import { formatList } from './text';

/** A change to one of these fields sends eventChanged, and outdates an RSVP request. */
export const TIME_AND_VENUE_FIELDS = [
  'startsAt',
  'endsAt',
  'venueName',
  'venueAddress',
  'lat',
  'lng',
] as const;

export type TimeAndVenueField = (typeof TIME_AND_VENUE_FIELDS)[number];

const FIELD_LABELS: Record<TimeAndVenueField, string> = {
  startsAt: 'start time',
  endsAt: 'end time',
  venueName: 'venue',
  venueAddress: 'address',
  lat: 'map pin',
  lng: 'map pin',
};

export function listTimeAndVenueChanges<Fields extends Record<TimeAndVenueField, unknown>>(
  previousFields: Fields,
  fields: NoInfer<Fields>,
): TimeAndVenueField[] {
  return TIME_AND_VENUE_FIELDS.filter((field) => fields[field] !== previousFields[field]);
}

/** "start time, end time and address" */
export function formatChangedFields(changedFields: TimeAndVenueField[]): string {
  return formatList([...new Set(changedFields.map((field) => FIELD_LABELS[field]))]);
}
