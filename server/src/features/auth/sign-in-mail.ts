import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../shared/limits';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../shared/sign-in';
import type { AppContext } from '../app-context';
import { type RenderedMail, renderMail } from '../mail/mail-layout';

/** The purpose selects the wording. Any code proves only that its holder reads the address's mail. */
const CODE_TEXTS = {
  signIn: {
    codeName: 'Housewarm code',
    heading: 'Your sign-in code',
    instruction: 'Enter this code in the Housewarm app.',
  },
  webRsvp: {
    codeName: 'Housewarm code',
    heading: 'Your RSVP code',
    instruction: 'Enter this code on the page where you asked for it to finish your RSVP.',
  },
  accountDeletion: {
    codeName: 'code to delete your Housewarm account',
    heading: 'Delete your account',
    instruction:
      'Enter this code on the page where you asked for it. Nothing is deleted until you confirm.',
  },
};

export type CodePurpose = keyof typeof CODE_TEXTS;

function formatLifetimeNote(lifetimeMinutes: number): string {
  return `It works once, for ${lifetimeMinutes} minutes. If you didn’t ask for it, ignore this email.`;
}

export function renderSignInCodeMail(
  context: AppContext,
  code: string,
  purpose: CodePurpose,
): RenderedMail {
  const { codeName, heading, instruction } = CODE_TEXTS[purpose];
  return renderMail(context, {
    subject: `${code} is your ${codeName}`,
    heading,
    paragraphs: [instruction],
    code,
    note: formatLifetimeNote(SIGN_IN_CODE_LIFETIME_MINUTES),
  });
}

export function renderSignInLinkMail(context: AppContext, url: string): RenderedMail {
  return renderMail(context, {
    subject: 'Your Housewarm sign-in link',
    heading: 'Your sign-in link',
    paragraphs: [
      'Open this link on the phone that has the Housewarm app. Don’t forward it to anyone.',
    ],
    button: { label: 'Sign in to Housewarm', url },
    note: formatLifetimeNote(SIGN_IN_LINK_LIFETIME_MINUTES),
  });
}
