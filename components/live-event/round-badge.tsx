import { Badge, type BadgeProps } from '@/components/ui/badge';
import type { RoundPhase } from '@/server/src/shared/round-timer';

const LIVE_BADGE: BadgeProps = { label: 'Live', tone: 'success', icon: 'radio-outline' };

const BADGES: Partial<Record<RoundPhase, BadgeProps>> = {
  running: LIVE_BADGE,
  expired: LIVE_BADGE,
  paused: { label: 'Paused', tone: 'accent', icon: 'pause' },
};

export function RoundBadge({ roundPhase }: { roundPhase: RoundPhase }) {
  const badge = BADGES[roundPhase];
  return badge ? <Badge {...badge} /> : null;
}
