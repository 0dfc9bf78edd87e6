import Ionicons from '@expo/vector-icons/Ionicons';

import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** VoiceOver joins even hidden text into the label of a card, unless that text has its own label. */
export const DECORATIVE_TEXT_PROPS = { 'aria-hidden': true, 'aria-label': ' ' };

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the text or label beside one carries its meaning. */
export function Icon({ name, size = 18, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} {...DECORATIVE_TEXT_PROPS} />;
}
