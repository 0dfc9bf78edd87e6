import { useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoPager } from '@/components/profile-detail/photo-pager';
import { RoomPhoto } from '@/components/profiles/room-photo';
import { DarkPalette } from '@/components/ui/dark-palette';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ModalLayer } from '@/components/ui/modal-layer';
import { FocusedStatusBar } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { DARK_COLORS, SCREEN_INSET } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useTheme } from '@/hooks/app/use-theme';

type PhotoViewerProps = {
  title: string;
  photoUrls: string[];
  initialIndex: number;
  onClose: () => void;
};

/** The photos at full screen, uncropped. It is open while it is mounted. */
export function PhotoViewer({ title, photoUrls, initialIndex, onClose }: PhotoViewerProps) {
  const { isMotionReduced } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SCREEN_INSET;
  const listRef = useRef<FlatList<string>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.min(scrolledIndex, photoUrls.length - 1);
  const counterText = `${index + 1} of ${photoUrls.length}`;
  useAnnouncement(counterText);

  function renderStepButton(label: string, icon: IconName, nextIndex: number) {
    const isDisabled = photoUrls[nextIndex] === undefined;
    return (
      <IconButton
        icon={icon}
        label={label}
        isRepeatable
        isDisabled={isDisabled}
        onPress={() =>
          listRef.current?.scrollToIndex({ index: nextIndex, animated: !isMotionReduced })
        }
        style={isDisabled && styles.disabled}
      />
    );
  }

  return (
    <DarkPalette>
      <ModalLayer label={title} justify="flex-start" onClose={onClose}>
        <FocusedStatusBar isOverDarkContent />
        <View style={styles.background} />
        <ScreenHeader title={title} closeKind="close" onClose={onClose} />
        <View style={layoutStyles.fill}>
          <PhotoPager
            listRef={listRef}
            photoUrls={photoUrls}
            index={index}
            onIndexChange={setScrolledIndex}
            renderPhoto={(photoUrl) => (
              <RoomPhoto
                photoUrl={photoUrl}
                size="large"
                contentFit="contain"
                style={styles.background}
              />
            )}
          />
        </View>
        <Row gap="xxl" justify="center" style={{ paddingTop: SCREEN_INSET, paddingBottom }}>
          {renderStepButton('Previous photo', 'chevron-back', index - 1)}
          <Text variant="headline">{counterText}</Text>
          {renderStepButton('Next photo', 'chevron-forward', index + 1)}
        </Row>
      </ModalLayer>
    </DarkPalette>
  );
}

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, backgroundColor: DARK_COLORS.background },
  disabled: { opacity: 0.4 },
});
