import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { UnsavedPrivacyNotice } from '@/components/privacy/unsaved-privacy-notice';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/app/use-adapters';
import {
  useChangePrivacy,
  usePrivacyQuery,
  useUnsavedPrivacyChanges,
} from '@/hooks/privacy/use-privacy';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import { createSingleLineSchema } from '@/utils/text/form-schemas';

const contactFormSchema = z.object({
  contactText: createSingleLineSchema(TEXT_LENGTHS.contactText),
});

type ContactTextSheetProps = { title?: string; message?: string; onClose: () => void };

/** Edits and saves the text that mutual follows see. */
export function ContactTextSheet({
  title = 'Contact for mutuals',
  message = 'Someone sees this only if you follow each other. Leave it empty to share nothing.',
  onClose,
}: ContactTextSheetProps) {
  const { playHaptic } = useAdapters();
  const privacy = usePrivacyQuery({ refetchOnMount: 'always' }).data;
  const changePrivacy = useChangePrivacy();
  const unsavedText = useUnsavedPrivacyChanges()?.contactText;
  const isSaving = unsavedText !== undefined;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(contactFormSchema),
    values: { contactText: unsavedText ?? privacy?.contactText ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty } = useFormState({ control });
  const hasUnsentText = isDirty && !isSaving;
  // On a small phone, message would push the field behind the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const closeSheet = useEffectEvent(() => onClose());
  useEffect(() => {
    if (isSubmitted && !isSaving) closeSheet();
  }, [isSubmitted, isSaving]);

  function saveContactText({ contactText }: z.infer<typeof contactFormSchema>) {
    if (hasUnsentText) changePrivacy({ contactText });
    setIsSubmitted(true);
  }
  const submitForm = handleSubmit(saveContactText, () => playHaptic('error'));

  return (
    <BottomSheet
      title={title}
      isSaving={isSaving}
      onClose={hasUnsentText && !isDiscardOffered ? () => setIsDiscardOffered(true) : onClose}
      footer={
        <>
          {hasUnsentText && isDiscardOffered && (
            <Notice
              tone="danger"
              icon="create"
              title="You haven’t saved this yet."
              action={{ label: 'Discard', onPress: onClose }}
            />
          )}
          {isSaving && <UnsavedPrivacyNotice />}
          <Button
            label="Save"
            offlineAction="save your contact details"
            isLoading={isSaving}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      {!isKeyboardVisible && <Text color="textSecondary">{message}</Text>}
      <FormTextField
        control={control}
        name="contactText"
        label="How to reach you"
        hint={`Up to ${TEXT_LENGTHS.contactText.max} characters`}
        placeholder="A phone number, email or handle"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitForm()}
      />
    </BottomSheet>
  );
}
