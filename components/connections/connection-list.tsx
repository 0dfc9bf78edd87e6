import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectionCard, ConnectionSkeleton } from '@/components/connections/connection-card';
import { JoinEventButton } from '@/components/location/empty-state-buttons';
import { EndedConversations } from '@/components/messages/ended-conversations';
import { ContactTextSheet } from '@/components/privacy/contact-text-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconFact } from '@/components/ui/icon-fact';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { DeferredRowsButton, RowSlot } from '@/components/ui/stable-rows';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { flattenPages } from '@/hooks/app/query-options';
import { useStableRows } from '@/hooks/app/use-stable-rows';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useConnectionsQuery } from '@/hooks/connections/use-connections';
import { usePrivacyQuery } from '@/hooks/privacy/use-privacy';
import { CONNECTION_LABELS } from '@/utils/connections/connection-labels';
import { RELATIONSHIP_FLAGS, type RelationshipType } from '@/utils/connections/follow-state';
import { formatCount } from '@/utils/text/format-number';

type SegmentProps = { relationshipType: RelationshipType };

function MissingContactTextNotice() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice
        tone="accent"
        icon="at"
        title="Share your contact details"
        message="Add a phone number, email or handle."
        action={{ label: 'Add', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <ContactTextSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** DeferredRowsButton floats over the hint, which keeps its height while isHintHidden. */
function SegmentHeader({
  relationshipType,
  isHintHidden,
}: SegmentProps & { isHintHidden: boolean }) {
  const isContactTextEmpty = usePrivacyQuery().data?.contactText === '';
  return (
    <Column gap="lg">
      <View style={[styles.hint, isHintHidden && styles.invisible]}>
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
  const { rows, deferredItems, resetOrder, resetCount } = useStableRows({
    // Another response can end a follow before this list is refetched.
    items: flattenPages(query.data).filter((item) => item[RELATIONSHIP_FLAGS[relationshipType]]),
    getKey: (connection) => connection.userId,
    isFetching: query.isFetching,
  });
  const hasDeferredItems = deferredItems.length > 0;
  const isMutualList = relationshipType === 'mutual';

  return (
    <Column fills>
      {hasDeferredItems && (
        <DeferredRowsButton
          label={formatCount(deferredItems.length, 'new connection')}
          onPress={resetOrder}
        />
      )}
      <PagedList
        query={query}
        items={rows}
        getKey={(row) => row.key}
        renderItem={({ item: { item: connection } }) => (
          <RowSlot removedLabel="No longer in this list">
            {connection && (
              <ConnectionCard
                viewer={viewer}
                connection={connection}
                isInMutualList={isMutualList}
              />
            )}
          </RowSlot>
        )}
        ListHeaderComponent={
          rows.length > 0 ? (
            <SegmentHeader relationshipType={relationshipType} isHintHidden={hasDeferredItems} />
          ) : (
            <EndedConversations />
          )
        }
        ListFooterComponent={isMutualList && rows.length > 0 ? <EndedConversations /> : null}
        skeleton={<ConnectionSkeleton />}
        emptyState={<EmptySegment relationshipType={relationshipType} />}
        scrollResetKey={String(resetCount)}
        onRefreshed={resetOrder}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.xxs },
  invisible: { opacity: 0 },
});
