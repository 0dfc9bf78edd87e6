import { FAKE_DEVICE_LOCATION } from '@/dev/fakes/fake-adapters';
import { DAY_MS, HOUR_MS } from '@/server/src/shared/durations';
import { EMPTY_ROOM, type ProfileFields } from '@/server/src/shared/profile-fields';
import { VISIBILITY_KEYS } from '@/server/src/shared/redaction';
import type {
  Event,
  NotificationRecord,
  OwnProfile,
  Privacy,
  Profile,
} from '@/types/api.generated';

export const SAMPLE_SESSION = { token: 'sample-token', userId: 'user-maya' };
export const SAMPLE_SIGN_IN_CODE = '482713';
export const SAMPLE_NEIGHBORHOOD = {
  ...FAKE_DEVICE_LOCATION,
  geohash5: 'dr5rm',
  neighborhoodLabel: 'Bed-Stuy',
  nearbyLabels: ['Bed-Stuy', 'Crown Heights', 'Bushwick'],
  timeZone: 'America/New_York',
};

const SAMPLE_PROFILE_FIELDS: ProfileFields = {
  firstName: 'Maya',
  role: 'seeker',
  birthYear: 1998,
  photoUrl: null,
  bio: '',
  sleep: 'early',
  cleanliness: 4,
  social: 3,
  smoking: 'no',
  guests: 2,
  noise: 2,
  budgetMin: 800,
  budgetMax: 1200,
  currency: 'USD',
  moveInFrom: '2099-02-01',
  moveInTo: '2099-03-15',
  hasPet: false,
  acceptsPets: true,
  gender: null,
  acceptedGenders: [],
  requiresNonSmoker: false,
  ...EMPTY_ROOM,
};

export function createOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  return {
    ...SAMPLE_PROFILE_FIELDS,
    userId: SAMPLE_SESSION.userId,
    restrictedFields: [],
    searchStatus: 'active',
    isAutoPaused: false,
    autoPauseAt: null,
    searchArea: { ...SAMPLE_NEIGHBORHOOD, radiusKm: 5 },
    ...overrides,
  };
}

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    ...SAMPLE_PROFILE_FIELDS,
    userId: 'user-priya',
    firstName: 'Priya',
    distanceBand: '<2',
    isFollowing: false,
    isFollower: false,
    isMutual: false,
    ...overrides,
  };
}

export function createPrivacy(overrides: Partial<Privacy> = {}): Privacy {
  const fieldVisibility = Object.fromEntries(
    VISIBILITY_KEYS.map((key) => [key, 'everyone']),
  ) as Privacy['fieldVisibility'];
  return {
    showOnMap: true,
    isPaused: false,
    contactText: '',
    ...overrides,
    fieldVisibility: { ...fieldVisibility, ...overrides.fieldVisibility },
  };
}

export function createEvent(overrides: Partial<Event> = {}): Event {
  const startsAt = overrides.startsAt ? Date.parse(overrides.startsAt) : Date.now() + 3 * DAY_MS;
  return {
    ...SAMPLE_NEIGHBORHOOD,
    id: 'event-1',
    hostId: 'user-host',
    hostFirstName: 'Dana',
    publicUrl: 'https://housewarm.example/e/k7m2qp9xw4',
    title: 'Bed-Stuy Roommate Night',
    description: 'Swap tables and leave with a shortlist.',
    venueName: 'The Parlor Room',
    venueAddress: '412 Tompkins Ave',
    distanceBand: '<2',
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(startsAt + 2 * HOUR_MS).toISOString(),
    createdAt: new Date().toISOString(),
    capacity: 24,
    roundMinutes: 5,
    roundCount: 10,
    status: 'published',
    confirmedCount: 0,
    waitlistCount: 0,
    strongMatchCount: null,
    mutualAttendees: [],
    rsvp: null,
    ...overrides,
  };
}

/** A newFollower or mutual notification is about Priya, and any other is about createEvent(). */
export function createNotification(
  overrides: Partial<NotificationRecord> = {},
): NotificationRecord {
  const {
    type = 'newEvent',
    event = createEvent(),
    profile = createProfile({ isFollower: true }),
  } = overrides;
  const isAboutProfile = type === 'newFollower' || type === 'mutual';
  return {
    id: `notification-${type}`,
    userId: SAMPLE_SESSION.userId,
    type,
    createdAt: new Date().toISOString(),
    read: false,
    shouldAlert: true,
    ...(isAboutProfile ? { refId: profile.userId, profile } : { refId: event.id, event }),
    ...overrides,
  };
}
