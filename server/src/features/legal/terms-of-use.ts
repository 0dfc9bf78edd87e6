import type { LegalDocument } from './legal-page';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  summary:
    'Housewarm introduces people who are looking for a roommate. By using it you agree to these terms.',
  sections: [
    {
      heading: 'Who can join',
      paragraphs: [
        'You must be 18 or older. Keep one account, use your own name and photo, and describe yourself and any room honestly.',
      ],
    },
    {
      heading: 'How to treat people',
      paragraphs: [
        'We don’t tolerate harassment, threats, hate, sexual content, scams, advertising or unlawful discrimination in housing, in the app or at an event. Don’t pass on what someone shared with you without asking them.',
        'You can report or block anyone from their profile. We review every report, and may remove an account that breaks these terms.',
      ],
    },
    {
      heading: 'Events',
      paragraphs: [
        'If you can’t come, cancel your RSVP so someone else can have the seat. Hosts may change or cancel an event, and may ask anyone to leave.',
      ],
    },
    {
      heading: 'Staying safe',
      paragraphs: [
        'We don’t check identities, backgrounds or rooms, and a match score is only a guide. Meet in public first, see a room before you pay, and put agreements in writing. Any lease or payment is between you and the other person.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        'What you write and upload stays yours. You let us store it and show it as your privacy settings allow, until you remove it or delete your account.',
      ],
    },
  ],
};
