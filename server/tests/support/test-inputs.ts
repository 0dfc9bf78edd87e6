import { DAY_MS, HOUR_MS } from '../../src/shared/durations';

export const BROOKLYN_CENTER = { lat: 40.6872, lng: -73.9418 };

export function createProfileInput(overrides = {}) {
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
    moveInFrom: '2099-02-01',
    moveInTo: '2099-03-15',
    hasPet: false,
    acceptsPets: true,
    roomRent: null,
    roomAvailable: null,
    searchArea: { ...BROOKLYN_CENTER, radiusKm: 5 },
    acceptsTerms: true,
    showOnMap: true,
    ...overrides,
  };
}

/** Options other than startsInMs are event fields. The event lasts two hours. */
export function createEventInput({ clock }, { startsInMs = 3 * DAY_MS, ...eventFields } = {}) {
  const startsAt = clock.now() + startsInMs;
  return {
    title: 'Roommate Night',
    description: 'Swap tables and leave with a shortlist.',
    venueName: 'The Parlor Room',
    venueAddress: '412 Tompkins Ave',
    ...BROOKLYN_CENTER,
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(startsAt + 2 * HOUR_MS).toISOString(),
    capacity: 4,
    roundMinutes: 5,
    ...eventFields,
  };
}
