import { Notice } from '@/components/ui/notice';
import { useAccount } from '@/hooks/account/use-account';

export function WebRsvpNotice() {
  const nextRsvp = useAccount().webGuest?.nextRsvp;

  if (!nextRsvp) return null;
  return (
    <Notice
      tone={nextRsvp.isWaitlisted ? 'accent' : 'success'}
      icon={nextRsvp.isWaitlisted ? 'hourglass' : 'checkmark-circle'}
      title={nextRsvp.isWaitlisted ? 'Your place in line is saved' : 'Your seat is saved'}
      message={nextRsvp.eventTitle}
    />
  );
}
