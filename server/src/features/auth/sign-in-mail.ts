import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../shared/limits';
import { type RenderedMail, renderMail } from '../mail/mail-layout';

export function renderSignInCodeMail(code: string): RenderedMail {
  return renderMail({
    subject: `${code} is your Housewarm code`,
    heading: 'Your sign-in code',
    introduction: 'Enter this code in the Housewarm app.',
    highlightLines: [code],
    closing: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`,
  });
}
