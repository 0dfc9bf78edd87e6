import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_WIDE_WIDTH = 380;
const MIN_REGULAR_HEIGHT = 700;

function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True on a narrow phone or with large system text, where side-by-side content should stack. */
export function useIsCompactLayout(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}

/** Also true on 360 and 375 pt phones, where a row fits only without its optional parts. */
export function useIsNarrowLayout(): boolean {
  return useScaledWidth() < MIN_WIDE_WIDTH;
}

/** True on a short phone, where the main control must come before optional content. */
export function useIsShortLayout(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
