import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the text or label beside one carries its meaning. */
export function Icon({ name, size = 18, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
