import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { ContactTextSheet } from '@/components/privacy/contact-text-sheet';
import { useContactTextInvitation } from '@/hooks/connections/use-contact-text-invitation';

type ContactTextInvitationProps = {
  /** The mutual follow whom the screen shows. The default is the latest one. */
  subjectName?: string;
};

/** Opens a sheet once, when the user has a mutual follow, no contactText and no conversation. */
export function ContactTextInvitation({ subjectName }: ContactTextInvitationProps) {
  const isFocused = useIsFocused();
  const { mutualFollow, dismissInvitation } = useContactTextInvitation();
  // State keeps the sheet and its typed text when the phone goes offline or the follow ends.
  const [firstName, setFirstName] = useState<string>();
  if (!firstName && isFocused && mutualFollow) setFirstName(subjectName ?? mutualFollow.firstName);

  function closeSheet() {
    dismissInvitation();
    setFirstName(undefined);
  }

  if (!firstName) return null;
  return (
    <ContactTextSheet
      title="You have a mutual follow"
      message={`You and ${firstName} follow each other, so you can message. You can also share contact details with your mutual follows.`}
      onClose={closeSheet}
    />
  );
}
