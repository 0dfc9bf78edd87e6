import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useLegalPages } from '@/hooks/app/use-legal-pages';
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
  deletionUnconfirmed: {
    tone: 'accent',
    icon: 'alert-circle',
    title: 'We couldn’t confirm the deletion',
    message: 'To be sure, delete your account on our website.',
  },
} as const;

/** Says why the user is back on Welcome, unless they signed out themselves. */
export function SessionEndNotice() {
  const { endReason } = useSession();
  const { openAccountDeletion } = useLegalPages();
  const notice = NOTICES[endReason ?? 'signedOut'];
  useAnnouncement(notice?.title);
  const action =
    endReason === 'deletionUnconfirmed'
      ? { label: 'Open', onPress: openAccountDeletion }
      : undefined;
  return notice && <Notice {...notice} action={action} />;
}
