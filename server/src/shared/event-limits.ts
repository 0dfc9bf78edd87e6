export const MAX_FUTURE_RSVP_COUNT = 10;
export const MAX_DRAFT_COUNT = 20;
export const MAX_DAILY_PUBLICATION_COUNT = 10;
export const MAX_HOST_MESSAGE_COUNT = 5;
export const MAX_EVENT_DURATION_HOURS = 24;
export const MAX_EVENT_LEAD_YEARS = 2;
/** Check-ins survive a move of startsAt by up to this many hours. */
export const MAX_CHECK_IN_SHIFT_HOURS = 3;
