/** The app claims every path with this prefix, so no other page may use it. */
export const INVITATION_PATH_PREFIX = '/e/';
export const POSTER_PATH_PREFIX = '/poster/';

export function getPosterUrl(invitationUrl: string): string {
  return invitationUrl.replace(INVITATION_PATH_PREFIX, POSTER_PATH_PREFIX);
}
