export const SEARCH_STATUSES = ['active', 'paused', 'found'] as const;
export type SearchStatus = (typeof SEARCH_STATUSES)[number];

/** From the stillLooking notification to the automatic pause. */
export const AUTO_PAUSE_DELAY_DAYS = 7;
