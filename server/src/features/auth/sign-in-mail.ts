import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../shared/limits';
import type { AppContext } from '../app-context';
import { type RenderedMail, renderMail } from '../mail/mail-layout';

export function renderSignInCodeMail(context: AppContext, code: string): RenderedMail {
  return renderMail(context, {
    subject: `${code} is your Housewarm code`,
    heading: 'Your sign-in code',
    paragraphs: ['Enter this code in Housewarm to continue.'],
    code,
    note: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`,
  });
}
