import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock, SkeletonProfileRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { BlockedProfile } from '@/types/api.generated';
import { formatDate } from '@/utils/time/format-time';

const AVATAR_WIDTH = 44;

type BlockedProfileCardProps = { profile: BlockedProfile; onUnblock: () => void };

export function BlockedProfileCard({ profile, onUnblock }: BlockedProfileCardProps) {
  const [step, setStep] = useState<ModerationStep>();
  const blockDate = formatDate(profile.blockedAt, useClockSettings().timeZone, 'year');
  const accessibleName = profile.firstName || `the person you blocked on ${blockDate}`;

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        {profile.firstName ? (
          <Avatar profile={profile} width={AVATAR_WIDTH} />
        ) : (
          <IconTile icon="person" tone="neutral" size={AVATAR_WIDTH} />
        )}
        <Column fills gap="xxs">
          <Text variant="headline" align="left">
            {profile.firstName || 'Unavailable profile'}
          </Text>
          <Text variant="footnote" color="textSecondary">
            Blocked {blockDate}
          </Text>
        </Column>
      </Row>
      <Row gap="md" wraps>
        <Button
          label="Report"
          aria-label={`Report ${accessibleName}`}
          icon="flag-outline"
          variant="dangerOutlined"
          isCompact
          offlineAction="send a report"
          onPress={() => setStep('report')}
          style={styles.button}
        />
        <Button
          label="Unblock"
          aria-label={`Unblock ${accessibleName}`}
          variant="outlined"
          isCompact
          offlineAction="unblock someone"
          onPress={onUnblock}
          style={styles.button}
        />
      </Row>
      <ModerationSheet target={profile} step={step} onStepChange={setStep} />
    </Card>
  );
}

export function BlockedProfileSkeleton() {
  return (
    <Skeleton repeatCount={3}>
      <Card style={styles.card}>
        <SkeletonProfileRow avatarWidth={AVATAR_WIDTH} />
        <SkeletonBlock height={MIN_TOUCH_SIZE} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 14 },
  button: { flexGrow: 1 },
});
