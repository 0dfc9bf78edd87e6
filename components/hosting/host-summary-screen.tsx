import { StyleSheet } from 'react-native';

import { AttendanceCard } from '@/components/hosting/attendance-card';
import { ConnectionBanner } from '@/components/hosting/connection-banner';
import { HostContentLoader, type HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CoverHeading, CoverLayout } from '@/components/ui/cover-layout';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useHostSummaryQuery } from '@/hooks/hosting/use-host-summary';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { listAbsenceCounts } from '@/utils/hosting/attendance-counts';
import { groupAttendees } from '@/utils/hosting/attendee-list';
import { formatEventCaption } from '@/utils/live-event/format-live-event';
import { canEditAttendance } from '@/utils/live-event/round-timing';

/** count is undefined until it has loaded. */
type StatisticCardProps = { icon: IconName; tone: Tone; label: string; count?: number };

function StatisticCard({ icon, tone, label, count }: StatisticCardProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count ?? 'not loaded'}`}
      style={styles.statistic}
    >
      <Row justify="space-between">
        <Text variant="codeDigit">{count ?? '–'}</Text>
        <IconTile icon={icon} tone={tone} />
      </Row>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </Card>
  );
}

function SummaryContent({ hostedEvent }: HostContentProps) {
  const { event, round, attendees, roundPhase, checkInPhase } = hostedEvent;
  const navigation = useStackNavigation();
  const summary = useHostSummaryQuery(event.id).data;
  const groups = groupAttendees(attendees);
  const isFinished = roundPhase === 'finished';

  return (
    <>
      <ScreenScrollView>
        <CoverHeading
          overline={formatEventCaption(event)}
          title={isFinished ? 'How it went' : 'So far'}
          description="More mutual follows may still come in."
        />
        <ConnectionBanner hostedEvent={hostedEvent} />
        <AttendanceCard
          title="Attendance"
          count={groups.arrived.length}
          totalCount={groups.admitted.length}
          countLabel="came"
          secondaryCounts={listAbsenceCounts(groups, { isFinal: isFinished })}
        />
        <Row gap="lg" align="stretch">
          <StatisticCard icon="timer" tone="event" label="Rounds" count={round.roundNumber} />
          <StatisticCard
            icon="heart"
            tone="person"
            label="Mutual follows"
            count={summary?.mutualFollowCount}
          />
        </Row>
        {isFinished && (
          <RowGroup>
            <ListRow
              icon="people"
              tone="person"
              title={EVENT_ACTION_LABELS.openMetProfiles.label}
              onPress={() => navigation.navigate('MetProfiles', { eventId: event.id })}
            />
            {canEditAttendance(checkInPhase) && (
              <ListRow
                icon="checkmark-done"
                tone="event"
                title={EVENT_ACTION_LABELS.correctAttendance.label}
                subtitle="Until 24 hours after the end"
                onPress={() => navigation.navigate('CheckIn', { eventId: event.id })}
              />
            )}
          </RowGroup>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          {...EVENT_ACTION_LABELS.hostAgain}
          onPress={() => navigation.navigate('NewEvent', { copyFrom: event.id })}
        />
      </ScreenFooter>
    </>
  );
}

function SummarySkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={14} />
      <SkeletonBlock width="50%" height={32} />
      <SkeletonBlock height={136} radius={RADII.card} />
      <SkeletonBlock height={92} radius={RADII.card} />
    </Skeleton>
  );
}

export function HostSummaryScreen({ eventId }: { eventId: string }) {
  return (
    <CoverLayout eventId={eventId}>
      <HostContentLoader
        eventId={eventId}
        skeleton={<SummarySkeleton />}
        Content={SummaryContent}
      />
    </CoverLayout>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1, gap: SPACING.xs },
});
