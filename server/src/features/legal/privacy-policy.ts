import type { LegalDocument } from './legal-page';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Housewarm uses your details to find you a roommate and for nothing else. There are no ads or trackers, and we never sell your data.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your email address, profile and photo, the center and radius of your search, your privacy and notification settings, your RSVPs and attendance, who you follow or block, your private notes, and any reports you send.',
        'To get a copy of all of it, open Me and choose Download my data.',
      ],
    },
    {
      heading: 'What other people see',
      paragraphs: [
        'People who are signed in always see your first name and whether you have or need a room. For everything else on your profile you choose: everyone, only people you follow who follow you back, or nobody. What you hide has no effect on anyone else’s scores, search results or seating.',
        'Your contact details show only to people you follow who follow you back. Nobody sees your email address or your notes.',
        'Only the host and your mutual follows can see that you’re going to an event. People who checked in can see afterwards who else came.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'Nobody else sees the point you picked or your radius. Distances appear in broad bands, measured to the middle of an area about 1.2 × 0.6 km around your point. Someone who searched again and again from different places could work out that area and roughly how far you search, but nothing more exact. Pick the neighborhood you want to live in rather than your front door.',
        'You appear on the map only if you turn that on, and then at the middle of an area about 5 km wide. The app reads your phone’s location only when you ask it to.',
        'Map tiles come from Apple on an iPhone and from Google on Android, under their own privacy policies. Neighborhood names come from GeoNames (geonames.org), licensed under CC BY 4.0.',
      ],
    },
    {
      heading: 'Email',
      paragraphs: [
        'We email your sign-in codes, and tell you when you get a seat from a waitlist or when an event you joined changes or is cancelled. We send no marketing.',
      ],
    },
    {
      heading: 'When you delete your account',
      paragraphs: [
        'Your profile disappears at once. Your data is erased from our server within an hour, and from backups within 30 days.',
        'If a report about you is still open, or your account was banned, we keep the report and a scrambled form of your email address that can’t be turned back into it. Events you hosted keep their title, time and venue for the people who joined them.',
      ],
    },
  ],
};
