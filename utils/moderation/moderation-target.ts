export type ModerationTarget = {
  userId: string;
  /** Empty or undefined when the profile is unavailable. */
  firstName?: string;
  /** Set to report this event, which userId hosts. */
  eventId?: string;
};

/** The name within a sentence. */
export function getTargetName({ firstName }: ModerationTarget): string {
  return firstName || 'this person';
}

/** The name as a title, or at the start of a sentence. */
export function getTargetTitle({ firstName }: ModerationTarget): string {
  return firstName || 'This person';
}
