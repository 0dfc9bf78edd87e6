import { and, eq, gt, lte } from 'drizzle-orm';

import { signInLinks } from '../../database/schema/accounts';
import { toUnicodeEmail } from '../../lib/email-address';
import { calculateHmac, calculateSha256, createRandomToken } from '../../lib/hashing';
import { HOUR_MS, MINUTE_MS } from '../../shared/durations';
import { SIGN_IN_LINK_LIFETIME_MINUTES, SIGN_IN_LINK_PATH } from '../../shared/sign-in';
import type { AppContext } from '../app-context';
import { deliverSignInMail } from '../mail/sign-in-delivery';
import { renderSignInLinkMail } from './sign-in-mail';

// A link cannot be guessed, so no failure count applies to it, and nobody else can lock it.

const LINK_LIFETIME_MS = SIGN_IN_LINK_LIFETIME_MINUTES * MINUTE_MS;
const RESEND_INTERVAL_MS = HOUR_MS;

export type SignInLink = { email: string; token: string };

/** Returns the path and query string, which follow the server's origin or the app's scheme. */
export function formatSignInLink({ email, token }: SignInLink): string {
  const query = new URLSearchParams({ email: toUnicodeEmail(email), token });
  return `${SIGN_IN_LINK_PATH}?${query.toString()}`;
}

function listTokenHashes(context: AppContext, email: string, maxAgeMs: number): string[] {
  return context.database
    .select()
    .from(signInLinks)
    .where(
      and(
        eq(signInLinks.emailHmac, calculateHmac(context.hmacSecret, email)),
        gt(signInLinks.createdAt, context.clock.now() - maxAgeMs),
      ),
    )
    .all()
    .map((link) => link.tokenHash);
}

export async function sendSignInLink(context: AppContext, email: string): Promise<void> {
  const { database, clock, hmacSecret, publicUrl } = context;
  if (listTokenHashes(context, email, RESEND_INTERVAL_MS).length > 0) return;

  const token = createRandomToken();
  const tokenHash = calculateSha256(token);
  database
    .insert(signInLinks)
    .values({ tokenHash, emailHmac: calculateHmac(hmacSecret, email), createdAt: clock.now() })
    .run();

  const mail = renderSignInLinkMail(context, `${publicUrl}/${formatSignInLink({ email, token })}`);
  await deliverSignInMail(context, { to: email, ...mail }, () => {
    database.delete(signInLinks).where(eq(signInLinks.tokenHash, tokenHash)).run();
  });
}

export function isUsableSignInLink(context: AppContext, { email, token }: SignInLink): boolean {
  return listTokenHashes(context, email, LINK_LIFETIME_MS).includes(calculateSha256(token));
}

/** Deletes every link of the address if this one is usable, and returns whether it was. */
export function consumeSignInLink(context: AppContext, link: SignInLink): boolean {
  if (!isUsableSignInLink(context, link)) return false;
  context.database
    .delete(signInLinks)
    .where(eq(signInLinks.emailHmac, calculateHmac(context.hmacSecret, link.email)))
    .run();
  return true;
}

export function deleteExpiredSignInLinks({ database, clock }: AppContext): void {
  database
    .delete(signInLinks)
    .where(lte(signInLinks.createdAt, clock.now() - LINK_LIFETIME_MS))
    .run();
}
