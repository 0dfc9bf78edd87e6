import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type ColorName, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

// Text follows the system size up to this many points, at which a long word still fits the screen.
const MAX_SCALED_FONT_SIZE = 44;
export const MAX_FONT_SCALE = 2;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / textStyle.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, maxScale)}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
