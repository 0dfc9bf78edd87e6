/** The app claims every path with this prefix, so no other page may use it. */
export const INVITATION_PATH_PREFIX = '/e/';
export const POSTER_PATH_PREFIX = '/poster/';

/** border is the quiet zone, in modules, that the QR code standard requires. */
export const QR_CODE_OPTIONS = { ecc: 'M', border: 4 } as const;

export function getPosterUrl(invitationUrl: string): string {
  return invitationUrl.replace(INVITATION_PATH_PREFIX, POSTER_PATH_PREFIX);
}
