import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ConversationBody } from '@/components/messages/conversation-body';
import { ConversationHeader } from '@/components/messages/conversation-header';
import { ENDED_CONVERSATION_TITLE } from '@/components/messages/ended-conversations';
import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryBanner, QueryFailure } from '@/components/ui/query-content';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock, SkeletonProfileRow } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useRecentMessagesQuery } from '@/hooks/messages/use-messages';
import { useProfileQuery } from '@/hooks/profiles/use-profile';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import { getTargetTitle, type ModerationTarget } from '@/utils/moderation/moderation-target';

function ConversationSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonProfileRow avatarWidth={40} />
      </Card>
      <SkeletonBlock width="74%" height={62} radius={RADII.block} style={styles.ownBubble} />
      <SkeletonBlock width="58%" height={41} />
      <SkeletonBlock width="70%" height={41} />
      <SkeletonBlock width="48%" height={41} style={styles.ownBubble} />
    </Skeleton>
  );
}

function EndedState({ onReport }: { onReport: () => void }) {
  const closeScreen = useCloseScreen();
  return (
    <ScreenScrollView>
      <EmptyState
        title={ENDED_CONVERSATION_TITLE}
        message="If something wasn’t right, you can still report it."
      >
        <Button label="Go back" onPress={closeScreen} />
        <Button
          label="Report"
          icon="flag-outline"
          variant="outlined"
          offlineAction="send a report"
          onPress={onReport}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function ConversationScreen({ userId }: { userId: string }) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const isOffline = useIsOffline();
  const profileQuery = useProfileQuery(userId);
  const messagesQuery = useRecentMessagesQuery(userId);
  const [moderationStep, setModerationStep] = useState<ModerationStep>();
  const [target, setTarget] = useState<ModerationTarget>({ userId });
  const hasEnded = [profileQuery.error, messagesQuery.error].some(isResourceUnavailable);
  const profile = hasEnded ? undefined : profileQuery.data;

  /** target keeps the name, because a block ends the conversation before it is confirmed. */
  function openModeration(step: ModerationStep) {
    Keyboard.dismiss();
    setTarget({ userId, firstName: profile?.firstName });
    setModerationStep(step);
  }

  function handleBlocked() {
    setModerationStep(undefined);
    closeScreen();
    showToast(`${getTargetTitle(target)} is blocked.`);
  }

  function renderContent() {
    if (hasEnded) return <EndedState onReport={() => openModeration('report')} />;
    // Offline, a message can be queued even if the history has never loaded.
    if (profile && (messagesQuery.data || isOffline)) {
      return (
        <>
          <QueryBanner query={messagesQuery} />
          <ConversationBody profile={profile} recent={messagesQuery.data} />
        </>
      );
    }
    const query = profile ? messagesQuery : profileQuery;
    return query.error || isOffline ? <QueryFailure query={query} /> : <ConversationSkeleton />;
  }

  return (
    <Screen>
      <ConversationHeader profile={profile} onOpenMenu={() => openModeration('options')} />
      {renderContent()}
      <ModerationSheet
        target={target}
        step={moderationStep}
        onStepChange={setModerationStep}
        onBlocked={handleBlocked}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  ownBubble: { alignSelf: 'flex-end' },
});
