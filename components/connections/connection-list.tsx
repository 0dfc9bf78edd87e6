import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionCard, ConnectionSkeleton } from '@/components/connections/connection-card';
import { JoinEventButton } from '@/components/location/empty-state-buttons';
import { ContactTextSheet } from '@/components/privacy/contact-text-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconFact } from '@/components/ui/icon-fact';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { flattenPages } from '@/hooks/app/query-options';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useConnectionsQuery } from '@/hooks/connections/use-connections';
import { usePrivacyQuery } from '@/hooks/privacy/use-privacy';
import { CONNECTION_LABELS } from '@/utils/connections/connection-labels';
import type { RelationshipType } from '@/utils/connections/follow-state';

type SegmentProps = { relationshipType: RelationshipType };

function MissingContactTextNotice() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="accent"
        icon="chatbubble-ellipses"
        title="They can’t reach you yet"
        message="Add a phone number, email or handle."
        action={{ label: 'Add', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <ContactTextSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function SegmentHeader({ relationshipType }: SegmentProps) {
  const isContactTextEmpty = usePrivacyQuery().data?.contactText === '';
  return (
    <Column gap="lg">
      <View style={styles.hint}>
        <IconFact {...CONNECTION_LABELS[relationshipType].hint} />
      </View>
      {relationshipType === 'mutual' && isContactTextEmpty && <MissingContactTextNotice />}
    </Column>
  );
}

function EmptySegment({ relationshipType }: SegmentProps) {
  const navigation = useStackNavigation();
  return (
    <EmptyState {...CONNECTION_LABELS[relationshipType].emptyState}>
      <Button
        label="Browse matches"
        icon="compass-outline"
        onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
      />
      <JoinEventButton />
    </EmptyState>
  );
}

export function ConnectionList({ relationshipType }: SegmentProps) {
  const viewer = useOwnProfile();
  const query = useConnectionsQuery(relationshipType);
  const connections = flattenPages(query.data);

  return (
    <PagedList
      query={query}
      items={connections}
      getKey={(connection) => connection.userId}
      renderItem={({ item }) => <ConnectionCard viewer={viewer} connection={item} />}
      ListHeaderComponent={
        connections.length > 0 ? <SegmentHeader relationshipType={relationshipType} /> : null
      }
      skeleton={<ConnectionSkeleton />}
      emptyState={<EmptySegment relationshipType={relationshipType} />}
      scrollResetKey={relationshipType}
    />
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
});
