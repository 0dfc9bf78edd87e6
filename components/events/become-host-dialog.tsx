import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useAccount } from '@/hooks/account/use-account';
import { useLegalPages } from '@/hooks/app/use-legal-pages';

/** Explains how to ask for the host role, which only an admin can grant. */
export function BecomeHostDialog({ onClose }: { onClose: () => void }) {
  const { email } = useAccount();
  const { openContactDetails } = useLegalPages();
  return (
    <ConfirmDialog
      icon="megaphone"
      title="Become a host"
      message={`You bring a venue, and Housewarm handles the RSVPs and seating. Write to us from ${email} and say where you’d like to host. Once you’re approved, Events has a New button.`}
      confirmButton={{ label: 'Contact us', onPress: openContactDetails }}
      cancelLabel="Not now"
      onCancel={onClose}
    />
  );
}
