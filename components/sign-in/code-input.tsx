import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { LIGHT_COLORS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { SIGN_IN_CODE_LENGTH } from '@/server/src/shared/limits';

type CodeCellProps = { digit: string | undefined; hasCursor: boolean; isInvalid: boolean };

function CodeCell({ digit, hasCursor, isInvalid }: CodeCellProps) {
  const { colors } = useTheme();
  if (digit) {
    return (
      <LinearGradient colors={[LIGHT_COLORS.gradientStart, colors.accent]} style={styles.cell}>
        <Text variant="codeDigit" color="onAccent">
          {digit}
        </Text>
      </LinearGradient>
    );
  }
  const borderStyle = hasCursor
    ? { borderWidth: 2, borderColor: colors.primary }
    : { borderWidth: 1, borderColor: colors.borderStrong };
  return (
    <View
      style={[
        styles.cell,
        borderStyle,
        { backgroundColor: colors.surface },
        isInvalid && { borderColor: colors.danger },
      ]}
    >
      {hasCursor && <View style={[styles.cursor, { backgroundColor: colors.primary }]} />}
    </View>
  );
}

type CodeInputProps = { code: string; isInvalid: boolean; onChangeText: (text: string) => void };

/** One invisible input lies over the cells, so paste and one-time-code autofill work. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps) {
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden gap="md" justify="center">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <CodeCell
            key={index}
            digit={code[index]}
            hasCursor={isFocused && index === code.length}
            isInvalid={isInvalid}
          />
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        selectionColor="transparent"
        autoFocus
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: 50,
    flexShrink: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.sm,
    borderRadius: SPACING.lg,
    borderTopLeftRadius: 25,
    borderTopRightRadius: 25,
  },
  cursor: { width: 2, height: 26 },
  // iOS ignores touches on a view with an opacity of 0.01 or less.
  input: {
    ...StyleSheet.absoluteFill,
    color: 'transparent',
    opacity: 0.02,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
