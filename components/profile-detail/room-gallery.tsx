import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoPager } from '@/components/profile-detail/photo-pager';
import { PhotoViewer } from '@/components/profile-detail/photo-viewer';
import { RoomPhoto } from '@/components/profiles/room-photo';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

type RoomGalleryProps = {
  firstName: string;
  photoUrls: string[];
  /** Fades the top edge, which keeps the status bar legible over any photo. */
  isUnderStatusBar?: boolean;
};

/** Swipes through a room's photos. A press opens them at full screen. */
export function RoomGallery({ firstName, photoUrls, isUnderStatusBar }: RoomGalleryProps) {
  const { colors } = useTheme();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const index = Math.min(scrolledIndex, photoUrls.length - 1);

  return (
    <View style={styles.gallery}>
      <PhotoPager
        photoUrls={photoUrls}
        index={index}
        onIndexChange={setScrolledIndex}
        renderPhoto={(photoUrl, photoIndex) => (
          <Touchable
            aria-label={`Room photo ${photoIndex + 1} of ${photoUrls.length}`}
            accessibilityHint="Opens it full screen"
            onPress={() => setViewerIndex(photoIndex)}
            style={layoutStyles.fill}
          >
            <RoomPhoto photoUrl={photoUrl} size="large" style={StyleSheet.absoluteFill} />
          </Touchable>
        )}
      />
      {isUnderStatusBar && (
        <LinearGradient
          colors={[`${colors.background}CC`, `${colors.background}00`]}
          style={styles.fade}
        />
      )}
      {photoUrls.length > 1 && (
        <Row aria-hidden gap="xs" style={[styles.dots, { backgroundColor: colors.surface }]}>
          {photoUrls.map((photoUrl, photoIndex) => (
            <View
              key={photoUrl}
              style={[
                styles.dot,
                photoIndex === index
                  ? { width: 16, backgroundColor: colors.primary }
                  : { backgroundColor: colors.borderStrong },
              ]}
            />
          ))}
        </Row>
      )}
      {viewerIndex !== undefined && (
        <PhotoViewer
          title={`${firstName}’s room`}
          photoUrls={photoUrls}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 3 / 2 },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, height: 72, pointerEvents: 'none' },
  dots: {
    position: 'absolute',
    right: SCREEN_INSET,
    bottom: 10,
    padding: SPACING.md,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  dot: { width: 6, height: 6, borderRadius: RADII.pill },
});
