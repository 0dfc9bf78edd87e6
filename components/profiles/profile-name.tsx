import { Text } from '@/components/ui/text';

const MAX_LARGE_NAME_LENGTH = 10;

/** The name beside a card's avatar. A name in a right-to-left script stays beside it too. */
export function ProfileName({ firstName, isSmall }: { firstName: string; isSmall?: boolean }) {
  const variant = isSmall || firstName.length > MAX_LARGE_NAME_LENGTH ? 'title3' : 'title2';
  return (
    <Text variant={variant} align="left">
      {firstName}
    </Text>
  );
}
