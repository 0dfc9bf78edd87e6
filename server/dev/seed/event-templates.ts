import type { EventInput } from '../../src/features/event-editor/event-editing';
import type { ProfileName } from './named-profiles';

export type EventTemplate = {
  fields: Omit<EventInput, 'startsAt' | 'endsAt' | 'roundMinutes' | 'roundCount'>;
  /** RSVPs by generated users. Those beyond the capacity are waitlisted. */
  generatedRsvpCount: number;
  /** These users RSVP after the generated users, in this order. */
  attendeeNames?: ProfileName[];
  /** The first names of guests without a profile, who RSVP last. */
  webGuestNames?: string[];
};

/** The event starts at this hour, New York time, dayOffset days after today. */
export type ScheduledTemplate = EventTemplate & { dayOffset: number; hour: number };

// The venues are invented.
const PARLOR_ROOM = {
  venueName: 'The Parlor Room',
  venueAddress: '412 Tompkins Ave',
  lat: 40.6835,
  lng: -73.9437,
};
const LANTERN_HALL = {
  venueName: 'Lantern Hall',
  venueAddress: '560 Central Ave',
  lat: 40.6893,
  lng: -73.9108,
};
const GARDEN_LEVEL = {
  venueName: 'Garden Level',
  venueAddress: '218 Fifth Ave',
  lat: 40.6761,
  lng: -73.9806,
};
const SIDE_DOOR = {
  venueName: 'Side Door Café',
  venueAddress: '305 Graham Ave',
  lat: 40.7132,
  lng: -73.9444,
};
const READING_ROOM = {
  venueName: 'The Reading Room',
  venueAddress: '88 Front St',
  lat: 40.7024,
  lng: -73.9889,
};

export const UPCOMING_TEMPLATES = {
  confirmed: {
    fields: {
      title: 'Bed-Stuy Roommate Night',
      description:
        'Swap tables, talk dishes and quiet hours, and leave with a shortlist. First drink is on us.',
      ...PARLOR_ROOM,
      capacity: 24,
    },
    dayOffset: 2,
    hour: 19,
    generatedRsvpCount: 15,
    attendeeNames: ['holder', 'sofia', 'amara', 'luis', 'seeker'],
  },
  waitlisted: {
    fields: {
      title: 'Spare Room Social',
      description:
        'Half the room has a room, and the other half needs one. Bring photos and your questions.',
      ...LANTERN_HALL,
      capacity: 16,
    },
    dayOffset: 5,
    hour: 17,
    generatedRsvpCount: 17,
    attendeeNames: ['seeker', 'theo'],
  },
  open: {
    fields: {
      title: 'Pet People Mixer',
      description:
        'For anyone who has a pet or wishes their roommate did. Leave the animals at home and bring the pictures.',
      ...GARDEN_LEVEL,
      capacity: 24,
    },
    dayOffset: 9,
    hour: 19,
    generatedRsvpCount: 9,
    attendeeNames: ['amara', 'longestText'],
    webGuestNames: ['Wren', 'Ines'],
  },
  nearlyFull: {
    fields: {
      title: 'Night Owls Meetup',
      description: 'A later start for people who work late, stay up late and tiptoe in.',
      ...SIDE_DOOR,
      capacity: 14,
    },
    dayOffset: 12,
    hour: 21,
    generatedRsvpCount: 12,
    attendeeNames: ['theo'],
  },
  full: {
    fields: {
      title: 'Quiet Homes Tea Hour',
      description: 'Low music, small tables and a pot of tea, for people who like a calm home.',
      ...READING_ROOM,
      capacity: 14,
    },
    dayOffset: 16,
    hour: 18,
    generatedRsvpCount: 16,
  },
} satisfies Record<string, ScheduledTemplate>;

export const CANCELLED_TEMPLATE: ScheduledTemplate = {
  fields: {
    title: 'New to Brooklyn',
    description: 'Just arrived? Meet others who are starting from an empty apartment too.',
    ...SIDE_DOOR,
    capacity: 30,
  },
  dayOffset: 11,
  hour: 18,
  generatedRsvpCount: 8,
  attendeeNames: ['seeker'],
};

export const DRAFT_TEMPLATE: ScheduledTemplate = {
  fields: {
    title: 'Grad Student Roommate Night',
    description: 'Small budgets, long reading lists. Find someone who keeps the same hours.',
    ...GARDEN_LEVEL,
    capacity: 20,
  },
  dayOffset: 21,
  hour: 19,
  generatedRsvpCount: 0,
};

export const PAST_TEMPLATE: ScheduledTemplate = {
  fields: {
    title: 'Brownstone Roommate Night',
    description: 'Twelve short conversations with people looking in the same few blocks.',
    ...PARLOR_ROOM,
    capacity: 16,
  },
  dayOffset: -7,
  hour: 19,
  generatedRsvpCount: 10,
  attendeeNames: ['seeker', 'holder', 'amara', 'sofia', 'theo', 'luis'],
};

export const LIVE_TEMPLATE: EventTemplate = {
  fields: {
    title: 'Tompkins Ave Table Swap',
    description: 'Five minutes a table, with the people you are most likely to get along with.',
    ...PARLOR_ROOM,
    capacity: 26,
  },
  generatedRsvpCount: 16,
  attendeeNames: ['seeker', 'holder', 'amara', 'theo', 'luis', 'longestText', 'allPrivate'],
};
