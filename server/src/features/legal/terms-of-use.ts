import type { LegalDocument } from './legal-document';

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
        'We have no tolerance for objectionable content or abusive behavior: no harassment, threats, hate, sexual content, scams, advertising or unlawful discrimination in housing, in the app or at an event. Don’t pass on what someone shared with you without asking them.',
        'That covers everything you add: names, photos, bios, rooms, events and messages. We refuse slurs and obscenities in bios, rooms and events.',
        'You can report or block anyone from their profile or your conversation, and report an event from its screen. We aim to review every report within 24 hours. We remove content that breaks these terms, and may remove the account behind it.',
      ],
    },
    {
      id: 'child-safety',
      heading: 'Child safety standards',
      paragraphs: [
        'Housewarm is for adults only, and prohibits child sexual abuse and exploitation in every form. That includes sexual material involving anyone under 18, and grooming, sextortion or trafficking, in the app or at an event.',
        'If you see any of this, or think a member is under 18, report the profile or event in the app and choose “Child safety”, or write to us. If a child is in danger, call your local emergency number first.',
        'We handle these reports before any others. When we learn of such material or conduct we remove it, ban the account, and report it to the authority responsible, such as the National Center for Missing & Exploited Children in the United States. We close accounts that belong to anyone under 18.',
      ],
      contactLabel: 'Child safety contact',
    },
    {
      heading: 'Events',
      paragraphs: [
        'If you can’t come, cancel your RSVP so someone else can have the seat. Hosts may change or cancel an event, and may ask anyone to leave.',
        'If you host, describe your event honestly, and message your guests only about that event. We may take down an event that breaks these terms.',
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
