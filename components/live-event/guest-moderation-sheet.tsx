import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { useShowToast } from '@/hooks/app/use-show-toast';
import type { Guest } from '@/types/api.generated';

/** guest stays set while the sheet is closed, so that a typed report is kept. */
export type GuestModeration = { guest: Guest; step?: ModerationStep };

type GuestModerationSheetProps = GuestModeration & {
  onChange: (moderation: GuestModeration) => void;
};

/** Report and Block for a guest, who has no profile screen to offer them. */
export function GuestModerationSheet({ guest, step, onChange }: GuestModerationSheetProps) {
  const showToast = useShowToast();

  function handleBlocked() {
    onChange({ guest });
    showToast(`You blocked ${guest.firstName}.`);
  }

  return (
    <ModerationSheet
      key={guest.userId}
      target={guest}
      step={step}
      onStepChange={(nextStep) => onChange({ guest, step: nextStep })}
      onBlocked={handleBlocked}
    />
  );
}
