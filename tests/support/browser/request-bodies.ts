import { getNewYorkDate } from '../../../server/dev/seed/new-york-time';
import { DAY_MS, HOUR_MS } from '../../../server/src/shared/durations';

export const BROOKLYN_CENTER = { lat: 40.6872, lng: -73.9418 };

export function createProfileBody(now, overrides = {}) {
  const moveInFrom = getNewYorkDate(now, 24);
  const isHolder = overrides.role === 'holder';
  return {
    firstName: 'Maya',
    birthYear: 1998,
    role: 'seeker',
    bio: '',
    sleep: 'normal',
    cleanliness: 3,
    social: 3,
    smoking: 'no',
    guests: 3,
    noise: 3,
    budgetMin: 800,
    budgetMax: 1200,
    currency: 'USD',
    moveInFrom,
    moveInTo: getNewYorkDate(now, 66),
    hasPet: false,
    acceptsPets: true,
    roomRent: isHolder ? 1000 : null,
    roomAvailable: isHolder ? moveInFrom : null,
    searchArea: { ...BROOKLYN_CENTER, radiusKm: 5 },
    acceptsTerms: true,
    showOnMap: true,
    ...overrides,
  };
}

export function createEventBody(now, { startsInMs = 3 * DAY_MS, ...overrides } = {}) {
  return {
    title: 'Roommate Night',
    description: 'Swap tables and leave with a shortlist.',
    venueName: 'The Parlor Room',
    venueAddress: '412 Tompkins Ave',
    ...BROOKLYN_CENTER,
    startsAt: new Date(now + startsInMs).toISOString(),
    endsAt: new Date(now + startsInMs + 2 * HOUR_MS).toISOString(),
    capacity: 4,
    roundMinutes: 5,
    ...overrides,
  };
}
