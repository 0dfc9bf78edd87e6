import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import windowImage from '@/assets/images/live-window.webp';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING, type TextVariant } from '@/constants/theme';

// These sizes and the offsets in styles are in the coordinates of assets/artwork/live-window.svg.
const IMAGE_SIZE = { width: 640, height: 360 };
const ARTWORK_HEIGHT = 254;
const MIN_SCALE = 0.62;
/** The height of the rest of the live round, on a phone that shows the artwork at full size. */
const RESERVED_HEIGHT = 580;

/** The arched window, with children on its lower pane. It shrinks to fit a short phone. */
export function WindowArtwork({ children }: PropsWithChildren) {
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const scale = Math.min(Math.max(availableHeight / ARTWORK_HEIGHT, MIN_SCALE), 1);

  return (
    <Column align="center" justify="center" style={{ height: ARTWORK_HEIGHT * scale }}>
      <View style={[styles.artwork, { transform: [{ scale }] }]}>
        <Image source={windowImage} accessibilityLabel="" style={styles.image} />
        <Column align="center" justify="center" style={styles.pane}>
          {children}
        </Column>
      </View>
    </Column>
  );
}

type WindowTextProps = { label: string; value: string; valueVariant: TextVariant };

export function WindowText({ label, value, valueVariant }: WindowTextProps) {
  return (
    <View accessible role="heading" aria-label={`${label} ${value}`} style={styles.texts}>
      <Text
        variant="overline"
        color="onAccent"
        align="center"
        numberOfLines={2}
        allowFontScaling={false}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={valueVariant} color="onAccent" align="center">
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    width: IMAGE_SIZE.width,
    height: ARTWORK_HEIGHT,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  image: { ...IMAGE_SIZE, position: 'absolute', top: -40 },
  pane: { width: 188, height: 160, marginTop: 82 },
  texts: { alignSelf: 'stretch', paddingTop: SPACING.xl, paddingHorizontal: SPACING.xs },
  label: { marginBottom: -SPACING.xs, fontSize: 17, lineHeight: 22, letterSpacing: 2 },
});
