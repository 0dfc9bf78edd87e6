export type MailLink = { label: string; url: string };

export type MailFact = {
  /** Selects the image icon-<icon>.png. */
  icon: 'calendar' | 'time' | 'location' | 'people' | 'heart' | 'message' | 'home' | 'video';
  title: string;
  detail?: string;
};

/** The parts of a mail, in display order. Every string is plain text, which the layout escapes. */
export type MailContent = {
  subject: string;
  /** Follows the subject in the inbox. Defaults to the first paragraph. */
  preview?: string;
  /** Shows the cover artwork that the app shows for this event. */
  coverEventId?: string;
  heading: string;
  badge?: { label: string; tone: 'success' | 'accent' | 'event' | 'danger' };
  paragraphs: [string, ...string[]];
  /** A sign-in code, set large. */
  code?: string;
  /** A user's own words, with their line breaks. */
  quote?: string;
  facts?: MailFact[];
  /** Filled, or outlined in a mail that also has a callToAction. */
  button?: MailLink;
  /** Small print at the end of the main card. */
  note?: string;
  /** The dark card below the main card. */
  callToAction?: MailLink & { heading: string };
  footerLink?: MailLink & { detail?: string };
};
