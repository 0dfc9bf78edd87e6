import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FollowButton } from '@/components/connections/follow-button';
import { MessageButton, MessageIconButton } from '@/components/messages/message-button';
import {
  ARTWORK_WIDTH,
  NotificationArtwork,
} from '@/components/notification-list/notification-artwork';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import type { NotificationRecord } from '@/types/api.generated';
import {
  describeNotification,
  formatRelativeTime,
  joinNotificationText,
} from '@/utils/notifications/format-notification';

type NotificationRowProps = { notification: NotificationRecord; isNew: boolean; now: number };

export function NotificationRow({ notification, isNew, now }: NotificationRowProps) {
  const openNotification = useOpenNotification();
  const { colors } = useTheme();
  const clock = useClockSettings();
  const isCompactLayout = useIsCompactLayout();
  const { type, profile, createdAt } = notification;
  // The button stays after a press, to confirm the follow and let the user undo it.
  const [hasFollowButton] = useState(type === 'newFollower' && !profile?.isFollowing);

  const text = describeNotification(notification, now, clock);
  const relativeTime = formatRelativeTime(createdAt, now, clock.timeZone);
  const followButton = hasFollowButton && profile && (
    <FollowButton profile={profile} isCompact hasShortLabel />
  );
  const messageButton =
    type === 'mutual' &&
    profile?.isMutual &&
    (isCompactLayout ? (
      <MessageButton profile={profile} isCompact />
    ) : (
      <MessageIconButton profile={profile} />
    ));
  const button = followButton || messageButton;

  return (
    <View>
      <Row gap="lg">
        <Touchable
          aria-label={`${isNew ? 'New. ' : ''}${joinNotificationText(text)} ${relativeTime}`}
          onPress={() => openNotification(notification)}
          style={styles.link}
        >
          <NotificationArtwork notification={notification} />
          <Column fills gap="xxs">
            <Text>
              {text.prefix}
              <Text style={styles.emphasis}>{text.emphasis}</Text>
              {text.suffix}
            </Text>
            <Text variant="caption" color="textSecondary">
              {relativeTime}
            </Text>
          </Column>
        </Touchable>
        {!isCompactLayout && button}
        {isNew && <View style={[styles.newIndicator, { backgroundColor: colors.danger }]} />}
      </Row>
      {isCompactLayout && button && <Row style={styles.stackedButton}>{button}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    minHeight: 84,
    paddingVertical: SPACING.lg,
  },
  emphasis: { fontFamily: FONTS.bold },
  newIndicator: { width: 10, height: 10, borderRadius: RADII.pill },
  stackedButton: { marginLeft: ARTWORK_WIDTH + SPACING.xl, marginBottom: SPACING.lg },
});
