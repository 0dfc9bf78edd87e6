import { AvatarStack } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Event } from '@/types/api.generated';
import { isEventActive } from '@/utils/events/event-state';
import { formatMutualAttendees } from '@/utils/events/format-event';

type AttendeeSummaryProps = { event: Event; maxAvatarCount: number };

export function hasAttendeeSummary(event: Event): boolean {
  return (
    isEventActive(event) && (event.strongMatchCount !== null || event.mutualAttendees.length > 0)
  );
}

/** Only mutual follows are named and pictured. Strong matches are a count. */
export function AttendeeSummary({ event, maxAvatarCount }: AttendeeSummaryProps) {
  if (!hasAttendeeSummary(event)) return null;
  const { strongMatchCount, mutualAttendees } = event;
  const mutualText = formatMutualAttendees(mutualAttendees);
  const strongMatchText =
    strongMatchCount === null ? undefined : `${strongMatchCount} strong matches going`;

  return (
    <Row gap={mutualText ? 'md' : 'xs'} style={layoutStyles.shrink}>
      {mutualText ? (
        <AvatarStack profiles={mutualAttendees.slice(0, maxAvatarCount)} />
      ) : (
        <Icon name="people" size={14} color="personAccent" />
      )}
      <Column style={layoutStyles.shrink}>
        {mutualText ? <Text variant="smallLabel">{mutualText}</Text> : null}
        {strongMatchText ? (
          <Text variant="smallLabel" color="personAccent">
            {strongMatchText}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
