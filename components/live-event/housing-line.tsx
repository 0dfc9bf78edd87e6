import type { ComponentProps } from 'react';

import { Text } from '@/components/ui/text';
import type { Guest, Profile } from '@/types/api.generated';
import { formatHousingTerms } from '@/utils/profiles/format-housing';
import { getRoleLabel } from '@/utils/profiles/profile-labels';
import { restrictLineBreaks } from '@/utils/text/line-breaks';

type HousingLineProps = ComponentProps<typeof Text> & {
  attendee: Profile | Guest;
  roleColor?: ComponentProps<typeof Text>['color'];
};

/** "Has a room · $1,350 · from Feb 1". A line breaks only between the parts. */
export function HousingLine({ attendee, roleColor, ...textProps }: HousingLineProps) {
  const terms = formatHousingTerms(attendee);
  return (
    <Text {...textProps}>
      <Text variant={textProps.variant} color={roleColor ?? textProps.color}>
        {getRoleLabel(attendee)}
      </Text>
      {terms ? ` · ${restrictLineBreaks(terms)}` : null}
    </Text>
  );
}
