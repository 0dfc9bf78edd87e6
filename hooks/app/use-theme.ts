import { createContext, use } from 'react';

import { type Colors, LIGHT_COLORS } from '@/constants/theme';

type Theme = { colors: Colors; isDark: boolean; isMotionReduced: boolean };

export const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  isMotionReduced: false,
});

export function useTheme(): Theme {
  return use(ThemeContext);
}
