import { type PropsWithChildren, type ReactNode, type Ref, useState } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldLockContext } from '@/components/ui/field-lock';
import { ScreenFooter, useScrollProps } from '@/components/ui/screen';
import { CARD_GAP } from '@/constants/theme';

// The library measures from the caret, or on iOS from the top of a field that just took focus.
const FOCUSED_FIELD_CLEARANCE = 60;

type FormBodyProps = PropsWithChildren<{
  footer: ReactNode;
  /** Locks the fields, which still scroll. */
  isSaving?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}>;

/** Scrolling fields over a footer. The focused field and the footer stay above the keyboard. */
export function FormBody({ footer, isSaving = false, scrollRef, children }: FormBodyProps) {
  // pointerEvents locks the controls that do not read FieldLockContext, such as sliders and maps.
  const scrollProps = useScrollProps(isSaving && { pointerEvents: 'none' });
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the bottom safe area, so the footer moves down by its safe-area padding.
  const openedOffset = Math.max(useSafeAreaInsets().bottom - CARD_GAP, 0);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
        {...scrollProps}
        keyboardDismissMode="interactive"
      >
        <FieldLockContext value={isSaving}>{children}</FieldLockContext>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: openedOffset }}>
        <ScreenFooter onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}
