import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useSession } from '@/hooks/app/use-session';

const NOTICES = {
  signedOut: undefined,
  expired: {
    tone: 'accent',
    icon: 'log-out',
    title: 'You’ve been signed out',
    message: 'Your session ended. Sign in again to pick up where you left off.',
  },
  deleted: { tone: 'success', icon: 'checkmark-circle', title: 'Your account has been deleted.' },
} as const;

/** Says why the user is back on Welcome, unless they signed out themselves. */
export function SessionEndNotice() {
  const notice = NOTICES[useSession().endReason ?? 'signedOut'];
  useAnnouncement(notice?.title);
  return notice && <Notice {...notice} />;
}
