import { type ReactNode, type Ref, use, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { Field, type FieldProps, useInputBoxStyle } from '@/components/ui/field';
import { FieldLockContext } from '@/components/ui/field-lock';
import { MAX_FONT_SCALE } from '@/components/ui/text';
import { SPACING, TEXT_STYLES } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

export type TextBoxProps = TextInputProps & {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
};

/** An input without a visible label. It needs an aria-label. */
export function TextBox({
  isInvalid,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isLocked = use(FieldLockContext);

  return (
    <View style={[useInputBoxStyle({ isInvalid, isFocused }), boxStyle]}>
      {leading}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.textPrimary },
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
        editable={!isLocked && inputProps.editable}
      />
      {trailing}
    </View>
  );
}

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ label, hint, error, isInvalid, ...boxProps }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        accessibilityHint={error}
        isInvalid={isInvalid || Boolean(error)}
        {...boxProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  // lineHeight is omitted because it shifts single-line text off center on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontFamily: TEXT_STYLES.input.fontFamily,
    fontSize: TEXT_STYLES.input.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.lg, textAlignVertical: 'top' },
});
