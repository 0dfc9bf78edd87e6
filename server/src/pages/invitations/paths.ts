/** The prefix differs from the invitation page's, so that the app does not open these steps. */
export function getRsvpFormPath(publicCode: string): string {
  return `/rsvp/${publicCode}`;
}

export function getRsvpCodePath(publicCode: string): string {
  return `${getRsvpFormPath(publicCode)}/code`;
}
