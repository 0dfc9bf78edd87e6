import type { LegalDocument } from './legal-document';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Housewarm uses your details to find you a roommate and for nothing else. There are no ads or trackers, and we never sell your data.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your email address, profile and photo, your gender, dealbreakers and room details and photos if you give them, the center and radius of your search, whether it’s paused or finished, your privacy and notification settings, your RSVPs, attendance and tables, who you follow or block, your notifications, your messages and viewings, your private notes, your Talk again picks, any events you host and your messages to their guests, any reports you send, and a random identifier for each phone you’re signed in on.',
        'If you RSVP on the web, we create an account with your email address, your first name and whether you have or need a room. The host and the other people who come see the last two. You can delete it without the app.',
        'Notifications are deleted after 90 days. To get a copy of your data, open Me and choose Download my data.',
        'To stop people guessing sign-in codes, we also keep a scrambled form of the email and network address behind each attempt or sign-in link, for up to one day.',
      ],
    },
    {
      heading: 'What other people see',
      paragraphs: [
        'People who are signed in always see your first name and whether you have or need a room. For everything else on your profile you choose: everyone, only people you follow who follow you back, or nobody. What you hide has no effect on anyone else’s scores, search results or seating. Your dealbreakers are the exception: they apply even when hidden, so someone could notice their effect.',
        'When you choose Talk again, nobody is told, not even the host, unless that person picks you too. You then follow each other, which shares your contact details. We delete picks 7 days after the event.',
        'Your contact details show only to people you follow who follow you back. No other member or host sees your email address or your notes. The staff who run Housewarm can reach what’s stored, to handle reports and your requests.',
        'Only the host and your mutual follows can see that you’re going to an event. Everyone else sees totals without names. At the event, your upcoming partners see your first name, each partner sees your profile, and people who checked in can see afterward who else came. The seating plan is erased a day after the event.',
        'If a host adds you at the door without an account, we keep your first name, whether you have or need a room, and your tables. The host and the other guests see your name and whether you have or need a room. We erase your name 7 days after the event, and from backups within 30 days of that.',
        'When you pause your search or find someone, you leave Discover and the map. People who already know you can still open your profile, and see that you found someone. If your move-in dates pass, we ask once, in the app and by email, whether you’re still looking, and pause your profile seven days later.',
        'If you publish an event, anyone with its link can see its title, description, time, venue name and your first name. That page never shows who’s going or the street address.',
        'When you block someone, we don’t tell them, and you disappear for each other. A host still sees everyone on the list for their own event.',
      ],
    },
    {
      heading: 'Messages and viewings',
      paragraphs: [
        'Only people you follow who follow you back can message you. No other member or host sees your messages, or the address or link of a viewing. They are stored on our server and are not end-to-end encrypted. We never put a message’s text in an email.',
        'When either of you blocks the other, is banned or deletes their account, the conversation is removed for both of you. So that it can still be reported, we keep its last 50 messages and a scrambled form of both email addresses for 14 days, outside our backups, and then erase them.',
        'A report includes the last 50 messages between you and that person. Our staff can read that copy until the report is closed, and then it is erased.',
      ],
    },
    {
      heading: 'Your location',
      paragraphs: [
        'We never show anyone the point you picked or your radius. Distances appear in broad bands, measured to the middle of an area about 1.2 × 0.6 km around your point. Someone who searched again and again from different places could work out that area and how far you search, but nothing more exact. Pick the neighborhood you want to live in rather than your front door.',
        'You appear on the map only if you turn that on, and then at the middle of an area about 5 km wide. Your profile then also shows the neighborhood name you chose, from those nearest that 1.2 × 0.6 km area. If you give your room an area, everyone who can see the room sees it. We remove location data from every photo. The app reads your phone’s location only when you ask it to.',
        'Map tiles come from Apple on an iPhone and from Google on Android, under their own privacy policies. Neighborhood names come from GeoNames (geonames.org), licensed under CC BY 4.0.',
      ],
    },
    {
      heading: 'Email',
      paragraphs: [
        'We email your sign-in codes, confirm your RSVPs, tell you when a viewing is accepted or cancelled, ask if you’re still looking when your dates have passed, and tell you when you get a seat from a waitlist or when an event you joined changes or is cancelled. Any other email follows your “Email me” setting, and has a link to unsubscribe. Our emails have no tracking, and no ads for anyone else.',
        'With “Email me” on, we remind you of an event, sum it up the next morning, and tell you about new followers, matches and the next event by a host you’ve been to. We keep the time of the latest email of each kind, to limit how often we write. A host’s message reaches everyone with a seat, and the host never sees your address.',
        'The companies that run our server and deliver our email handle your data only for us, and must protect it as this policy describes. We share it with nobody else, unless the law requires it or we have to report a danger to a child.',
      ],
    },
    {
      heading: 'When you delete your account',
      paragraphs: [
        'Your profile disappears at once. Your data is erased from our server within an hour (six hours if an event is under way), and from backups within 30 days.',
        'The last 50 messages of each conversation stay for 14 days, only so that the other person can report it.',
        'A report by you or about you stays until we’ve dealt with it, and one about an event keeps a copy of its text and its host’s messages to guests. While one about you is open, or if your account was banned, we keep a scrambled form of your email address, only to recognize it if it signs up again.',
        'Anyone who blocked you keeps a nameless entry in their list of blocked people.',
        'Events you hosted keep their title, time and venue for the people who joined them.',
      ],
    },
  ],
};
