import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { ConnectionList } from '@/components/connections/connection-list';
import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Screen, ScreenSubheader } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useConnectionCounts } from '@/hooks/connections/use-connections';
import { CONNECTION_LABELS } from '@/utils/connections/connection-labels';
import {
  RELATIONSHIP_TYPES,
  type RelationshipType,
  selectInitialRelationshipType,
} from '@/utils/connections/follow-state';
import { formatNumber } from '@/utils/text/format-number';

export function ConnectionsScreen() {
  const counts = useConnectionCounts();
  const [selectedType, setSelectedType] = useState<RelationshipType>();
  const isFocused = useIsFocused();
  const initialType = counts && selectInitialRelationshipType(counts);
  // Fixed at the first visit, so that a later change of counts does not switch the segment.
  if (!selectedType && initialType && isFocused) setSelectedType(initialType);

  const relationshipType = selectedType ?? initialType ?? 'mutual';
  const options = RELATIONSHIP_TYPES.map((value) => {
    const { label } = CONNECTION_LABELS[value];
    return { value, label: counts ? `${label} ${formatNumber(counts[value])}` : label };
  });

  return (
    <Screen>
      <TabHeader title="Connections">
        <NotificationBell />
      </TabHeader>
      <ScreenSubheader>
        <SegmentedControl
          label="Connections"
          options={options}
          value={relationshipType}
          onChange={setSelectedType}
        />
      </ScreenSubheader>
      <ConnectionList key={relationshipType} relationshipType={relationshipType} />
      <ContactTextInvitation />
    </Screen>
  );
}
