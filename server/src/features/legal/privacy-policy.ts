import type { LegalDocument } from './legal-document';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  summary:
    'Housewarm uses your details to find you a roommate and for nothing else. There are no ads or trackers, and we never sell your data.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'About you: your email address, profile and photo, your gender, dealbreakers and room details and photos if you give them, your contact details, the center and radius of your search, whether it’s paused or finished, your settings, and a random identifier for each phone you’re signed in on.',
        'About what you do: your RSVPs, attendance and tables, your Talk again picks, who you follow, once followed or block, your messages and viewings, your private notes, your notifications, any reports you send, and any events you host with your messages to their guests.',
        'If you RSVP on the web, we create an account with your email address, your first name and whether you have or need a room. You can delete it without the app. If a host adds you at the door without an account, we keep only your first name, whether you have or need a room, and your attendance and tables.',
        'To get a copy of your data, open Me and choose Download my data.',
      ],
    },
    {
      heading: 'How long we keep it',
      paragraphs: [
        'An event’s seating plan is erased a day after it ends. Talk again picks, and the name of anyone a host added at the door, are erased after 7 days. Notifications are erased after 90 days. The rest stays until you remove it or delete your account.',
        'To stop people guessing sign-in codes, we keep a scrambled form of the email and network address behind each attempt or sign-in link, for up to one day.',
        'Whatever we erase can remain in our earlier backups for up to 30 days.',
      ],
    },
    {
      heading: 'What other people see',
      paragraphs: [
        'People who are signed in always see your first name and whether you have or need a room. For everything else on your profile you choose: everyone, only people you follow who follow you back, or nobody. What you hide has no effect on anyone else’s scores, search results or seating. Your dealbreakers are the exception: they apply even when hidden, so someone could notice their effect.',
        'Your contact details show only to people you follow who follow you back. No other member or host sees your email address or your notes. The staff who run Housewarm can reach what’s stored, to handle reports and your requests.',
        'When you pause your search or find someone, you leave Discover and the map. People who already know you can still open your profile, and see that you found someone. If your move-in dates pass, we ask once, in the app and by email, whether you’re still looking, and without new dates we pause your profile seven days later.',
        'When you block someone, we don’t tell them, and you disappear for each other. A host still sees everyone on the list for their own event. An event you host looks the same to someone you’ve blocked, with your first name and your messages to guests.',
      ],
    },
    {
      heading: 'Events',
      paragraphs: [
        'Only the host and your mutual follows can see that you’re going to an event. Everyone else sees totals without names.',
        'At the event, the host sees every table. Your upcoming partners see your first name, each partner sees your profile, and people who checked in can see afterward who else came. If you have no profile, they see your first name and whether you have or need a room.',
        'When you choose Talk again, nobody is told, not even the host, unless that person picks you too. You then follow each other, which shares your contact details. The host sees only how many pairs connected.',
        'If you publish an event, anyone with its link can see its title, description, time, venue name, neighborhood, totals and your first name. That page never shows who’s going or the street address. Members see the address in the app, and anyone else gets it with their RSVP.',
      ],
    },
    {
      heading: 'Messages and viewings',
      paragraphs: [
        'Only people you follow who follow you back can message you. No other member or host sees your messages, or the address or link of a viewing. They are stored on our server and are not end-to-end encrypted. After an unfollow you can both still read them.',
        'When either of you blocks the other, is banned or deletes their account, the conversation is erased for both of you, and any viewing is cancelled. So that it can still be reported, we keep a copy of its last 50 messages and a scrambled form of both email addresses for 14 days, outside our backups, and then erase them.',
        'A report about a person includes the last 50 messages between you. Our staff can read that copy until the report is closed, and then it is erased.',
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
        'We always email your sign-in codes, changes to your RSVPs and to events you joined, a host’s messages to guests, and a viewing that is accepted or called off. We also ask if you’re still looking when your dates have passed, and tell you if we remove an event you host.',
        'With “Email me” on, we remind you of events and viewings, sum an event up the next morning, and tell you about unread messages, new followers, matches and upcoming events. Each of these has a link to unsubscribe. We keep the time of the latest email of each kind, to limit how often we write.',
        'An email to someone else can hold your first name, and the time and place of a viewing you both agreed to. It never holds your contact details or the text of your conversations. Our emails have no tracking, and no ads for anyone else.',
        'The companies that run our server and deliver our email handle your data only for us, and must protect it as this policy describes. We share it with nobody else, unless the law requires it or we have to report a danger to a child.',
      ],
    },
    {
      heading: 'When you delete your account',
      paragraphs: [
        'Your profile disappears at once. Your data is erased from our server within an hour (six hours if an event is under way), and from backups within 30 days.',
        'The last 50 messages of each conversation stay for 14 days, only so that the other person can report it.',
        'A report by you or about you stays until we’ve dealt with it, and one about an event keeps a copy of its text and its host’s messages to guests. While one about you is open, or if your account was banned, we keep a scrambled form of your email address, only to recognize it if it signs up again.',
        'Anyone who blocked you keeps a nameless entry in their list of blocked people, and anyone you had a viewing with keeps the time of the cancelled viewing.',
        'Events you hosted keep their title, time and venue for the people who joined them.',
      ],
    },
  ],
};
