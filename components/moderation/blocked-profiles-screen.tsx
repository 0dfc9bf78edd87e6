import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Skeleton, SkeletonProfileRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { flattenPages } from '@/hooks/app/query-options';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useBlockedProfilesQuery, useUnblockUser } from '@/hooks/moderation/use-blocks';
import type { ProfileSummary } from '@/types/api.generated';

const AVATAR_WIDTH = 44;

function BlockedProfileCard({ profile }: { profile: ProfileSummary }) {
  const showToast = useShowToast();
  const unblock = useUnblockUser(profile.userId, () =>
    showToast(`${profile.firstName} is unblocked.`),
  );

  return (
    <Card style={styles.card}>
      <Row gap="md" justify="flex-end" wraps>
        <Row gap="lg" style={styles.identity}>
          <Avatar profile={profile} width={AVATAR_WIDTH} />
          <Text variant="headline" align="left" style={layoutStyles.shrink}>
            {profile.firstName}
          </Text>
        </Row>
        <Button
          label="Unblock"
          aria-label={`Unblock ${profile.firstName}`}
          variant="outlined"
          isCompact
          offlineAction="unblock someone"
          isLoading={unblock.isPending}
          onPress={() => unblock.mutate()}
        />
      </Row>
      <ErrorNotice error={unblock.error} />
    </Card>
  );
}

function BlockedProfilesSkeleton() {
  return (
    <Skeleton repeatCount={3}>
      <Card style={styles.card}>
        <SkeletonProfileRow avatarWidth={AVATAR_WIDTH} />
      </Card>
    </Skeleton>
  );
}

export function BlockedProfilesScreen() {
  const query = useBlockedProfilesQuery();
  const profiles = flattenPages(query.data);

  return (
    <Screen>
      <ScreenHeader title="Blocked people" />
      <PagedList
        query={query}
        items={profiles}
        getKey={(profile) => profile.userId}
        renderItem={({ item }) => <BlockedProfileCard profile={item} />}
        initialNumToRender={10}
        skeleton={<BlockedProfilesSkeleton />}
        ListHeaderComponent={
          profiles.length > 0 ? (
            <Text variant="footnote" color="textSecondary" style={styles.hint}>
              Unblocking lets you see each other again. It doesn’t bring back any follows, and we
              won’t tell them.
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexGrow: 1, flexBasis: '60%' },
  hint: { paddingHorizontal: SPACING.xs },
});
