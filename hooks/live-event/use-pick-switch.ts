import { useCanPick } from '@/hooks/live-event/use-can-pick';
import { usePick } from '@/hooks/picks/use-pick';
import type { Event, Guest, Profile, ProfileSummary } from '@/types/api.generated';
import { PICK_DISCLOSURE } from '@/utils/live-event/live-event-labels';

type PickTarget = ProfileSummary &
  Partial<Pick<Profile, 'isMutual' | 'searchStatus'> & Pick<Guest, 'isWalkIn'>>;

/** Returns the props of a SwitchRow for Talk again, or undefined if target cannot be picked. */
export function usePickSwitch(event: Event, target: PickTarget) {
  const canPick = useCanPick(event);
  const { isPicked, isMatched, setPicked } = usePick(event.id, target);
  const isUnavailable = target.isWalkIn || target.isMutual || target.searchStatus === 'found';
  if (!canPick || isMatched || isUnavailable) return undefined;
  return {
    'aria-label': `Talk again with ${target.firstName}`,
    accessibilityHint: `They only find out if it’s mutual. ${PICK_DISCLOSURE}.`,
    isOn: isPicked,
    onChange: setPicked,
  };
}
