type LegalSection = {
  /** The fragment of a link to this section. */
  id?: string;
  heading: string;
  paragraphs: string[];
  /** Ends the section with this label and the support address. */
  contactLabel?: string;
};

/** Plain text, which pages/legal-pages.tsx renders. */
export type LegalDocument = { title: string; summary: string; sections: LegalSection[] };
