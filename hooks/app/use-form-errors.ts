import { type RefCallback, useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useTheme } from '@/hooks/app/use-theme';
import { ApiError } from '@/services/api/ApiErrors';

function measureOffset(view: View): Promise<number> {
  return new Promise((resolve) => view.measure((_x, y) => resolve(y)));
}

/**
 * Shows why a form was refused, by its schema or by the server. Create the form with
 * shouldFocusError: false, since focusing a later text field would undo the scroll. onInvalid
 * lets a form with several pages open the one that has the error.
 */
export function useFormErrors<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  onInvalid?: () => void,
) {
  const { playHaptic } = useAdapters();
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionsRef = useRef(new Map<FieldPath<Values>, View | null>());
  const [requestError, setRequestError] = useState<unknown>(null);

  /** Returns the ref for a direct child of FormBody that holds fieldNames. */
  function getSectionRef(...fieldNames: FieldPath<Values>[]): RefCallback<View> {
    return (view) => {
      for (const fieldName of fieldNames) sectionsRef.current.set(fieldName, view);
    };
  }

  async function scrollToFirstError() {
    const invalidSections = [...sectionsRef.current].flatMap(([fieldName, view]) =>
      view && form.getFieldState(fieldName).invalid ? [view] : [],
    );
    if (invalidSections.length === 0) return;
    const offsets = await Promise.all(invalidSections.map(measureOffset));
    scrollRef.current?.scrollTo({ y: Math.min(...offsets), animated: !isMotionReduced });
  }

  /** Plays the error haptic and scrolls to the first section that has an invalid field. */
  async function revealErrors() {
    playHaptic('error');
    Keyboard.dismiss();
    onInvalid?.();
    await scrollToFirstError();
  }

  /** Puts each of an ApiError's fieldErrors on its field. Any other error becomes requestError. */
  function showRequestError(error: unknown) {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {})
      .map(([fieldName, message]) => ({ fieldName: fieldName as FieldPath<Values>, message }))
      .filter(({ fieldName }) => form.getValues(fieldName) !== undefined);
    for (const { fieldName, message } of fieldErrors) form.setError(fieldName, { message });
    if (fieldErrors.length === 0) setRequestError(error);
    void revealErrors();
  }

  /** Validates the form, then calls sendValues and shows its rejection. */
  function submitForm(sendValues: (values: Output) => Promise<unknown>): void {
    setRequestError(null);
    void form.handleSubmit(
      (values) => sendValues(values).catch(showRequestError),
      () => void revealErrors(),
    )();
  }

  return { scrollRef, getSectionRef, submitForm, revealErrors, scrollToFirstError, requestError };
}
