import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { HostContentProps } from '@/components/hosting/host-screen';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING, TEXT_STYLES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useConnectionStatus, useHostWrites } from '@/hooks/hosting/use-host-state';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { isPlanOutdated } from '@/utils/hosting/host-state';
import { formatCount } from '@/utils/text/format-number';
import { formatUpdateTime } from '@/utils/time/format-time';

const UNBROKEN_SEPARATOR = '\u00a0·\u00a0';

const STATUS_LABELS = {
  offline: { title: 'No signal.', icon: 'cloud-offline', tone: 'accent' },
  slow: { title: 'Still sending.', icon: 'cloud-upload', tone: 'accent' },
  online: { title: 'Back online.', icon: 'cloud-done', tone: 'success' },
} as const;

/** Once shown it stays, so that a signal that comes and goes moves no row under a finger. */
export function ConnectionBanner({ hostedEvent }: HostContentProps) {
  const { event, plan, roundPhase, checkInPhase } = hostedEvent;
  const clock = useClockSettings();
  const now = useServerTime(MINUTE_MS);
  const status = useConnectionStatus(event.id);
  const writeCount = useHostWrites(event.id).length;
  const [isVisible, setIsVisible] = useState(false);
  if (!isVisible && status !== 'online') setIsVisible(true);
  const { title, icon, tone } = STATUS_LABELS[status];
  useAnnouncement(isVisible ? title : undefined);
  if (!isVisible) return null;

  function describeProgress(): string {
    if (writeCount > 0) return `${formatCount(writeCount, 'change')} to send`;
    const isPlanning =
      status === 'online' && checkInPhase === 'open' && isPlanOutdated(hostedEvent);
    return isPlanning ? 'Getting a new plan' : 'All changes sent';
  }

  function describeSource(): string {
    const time = formatUpdateTime(Date.parse(plan.serverTime), now, clock);
    if (status === 'online') return `Guest list updated ${time}`;
    const isRunningPlan = plan.rounds.length > 0 && roundPhase !== 'finished';
    return isRunningPlan ? `Running from the plan of ${time}` : `Using the guest list of ${time}`;
  }

  return (
    <Card accessible role="status" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={40} />
      <Text style={[layoutStyles.fill, styles.text]}>
        <Text variant="label">{title}</Text>
        {` ${describeSource()}${UNBROKEN_SEPARATOR}${describeProgress()}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  text: { fontSize: TEXT_STYLES.label.fontSize, lineHeight: TEXT_STYLES.label.lineHeight },
});
