import type { PropsWithChildren } from 'react';

import { DARK_COLORS } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/hooks/app/use-theme';

/** Gives its children the dark palette in both color schemes. */
export function DarkPalette({ children }: PropsWithChildren) {
  const theme = useTheme();
  return (
    <ThemeContext value={{ ...theme, colors: DARK_COLORS, isDark: true }}>{children}</ThemeContext>
  );
}
