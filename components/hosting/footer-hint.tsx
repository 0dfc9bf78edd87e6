import { Text } from '@/components/ui/text';

export const PLAN_REQUIRED_HINT = 'Find a moment of signal to plan the tables.';

/** Sits above a footer's buttons, which keep their position when it appears. */
export function FooterHint({ text }: { text: string }) {
  return (
    <Text variant="footnote" color="textSecondary" align="center">
      {text}
    </Text>
  );
}
