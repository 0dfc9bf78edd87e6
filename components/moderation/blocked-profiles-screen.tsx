import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  BlockedProfileCard,
  BlockedProfileSkeleton,
} from '@/components/moderation/blocked-profile-card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { flattenPages } from '@/hooks/app/query-options';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useBlockedProfilesQuery, useUnblockUser } from '@/hooks/moderation/use-blocks';
import {
  getTargetName,
  getTargetTitle,
  type ModerationTarget,
} from '@/utils/moderation/moderation-target';

function UnblockDialog({ target, onClose }: { target: ModerationTarget; onClose: () => void }) {
  const showToast = useShowToast();
  const unblock = useUnblockUser(target.userId, () => {
    onClose();
    showToast(`${getTargetTitle(target)} is unblocked.`);
  });
  return (
    <ConfirmDialog
      icon="lock-open"
      title={`Unblock ${getTargetName(target)}?`}
      message="You may see each other in the app again, and share a table at an event."
      confirmButton={{
        label: 'Yes, unblock',
        offlineAction: 'unblock someone',
        isLoading: unblock.isPending,
        onPress: () => unblock.mutate(),
      }}
      cancelLabel="Keep blocked"
      error={unblock.error}
      onCancel={onClose}
    />
  );
}

export function BlockedProfilesScreen() {
  const query = useBlockedProfilesQuery();
  const profiles = flattenPages(query.data);
  const [unblockTarget, setUnblockTarget] = useState<ModerationTarget>();

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <PagedList
        query={query}
        items={profiles}
        getKey={(profile) => profile.userId}
        renderItem={({ item }) => (
          <BlockedProfileCard profile={item} onUnblock={() => setUnblockTarget(item)} />
        )}
        skeleton={<BlockedProfileSkeleton />}
        ListHeaderComponent={
          profiles.length > 0 ? (
            <Text variant="footnote" color="textSecondary" style={styles.hint}>
              Unblocking lets you see each other again. It doesn’t bring back follows or messages,
              and we won’t tell them.
            </Text>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            tone="success"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile. We never tell them."
          />
        }
      />
      {unblockTarget && (
        <UnblockDialog target={unblockTarget} onClose={() => setUnblockTarget(undefined)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
