/** firstName is empty or undefined when the profile is unavailable. */
export type ModerationTarget = { userId: string; firstName?: string };

/** The name within a sentence. */
export function getTargetName({ firstName }: ModerationTarget): string {
  return firstName || 'this person';
}

/** The name as a title, or at the start of a sentence. */
export function getTargetTitle({ firstName }: ModerationTarget): string {
  return firstName || 'This person';
}
