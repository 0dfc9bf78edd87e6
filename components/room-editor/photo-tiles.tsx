import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { RoomPhoto } from '@/components/profiles/room-photo';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconLabel } from '@/constants/icons';
import { type ColorName, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { RoomUpload } from '@/hooks/room-editor/use-room-uploads';

// A tile has a fixed size, and its aria-label holds the same words.
const TILE_TEXT_PROPS = { variant: 'badge', numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

type TileLabelProps = IconLabel & { background: ColorName; color: ColorName };

function TileLabel({ icon, label, background, color }: TileLabelProps) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" justify="center" style={[styles.label, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={13} color={color} />
      <Text {...TILE_TEXT_PROPS} color={color}>
        {label}
      </Text>
    </Row>
  );
}

type SavedPhotoTileProps = { photoUrl: string; index: number; onPress: () => void };

export function SavedPhotoTile({ photoUrl, index, onPress }: SavedPhotoTileProps) {
  const isCover = index === 0;
  return (
    <Touchable
      aria-label={isCover ? 'Cover photo' : `Photo ${index + 1}`}
      onPress={onPress}
      style={[styles.tile, styles.savedTile]}
    >
      <RoomPhoto photoUrl={photoUrl} size="small" style={StyleSheet.absoluteFill} />
      {isCover && <TileLabel icon="star" label="Cover" background="primary" color="onPrimary" />}
    </Touchable>
  );
}

function UploadPreview({ upload }: { upload: RoomUpload }) {
  return (
    <Image
      source={upload.photo.uri}
      cachePolicy="none"
      accessibilityLabel=""
      style={styles.preview}
    />
  );
}

export function UploadingTile({ upload }: { upload: RoomUpload }) {
  const { colors } = useTheme();
  const percent = Math.round(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading a photo"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.tile, styles.uploadTile, { backgroundColor: colors.surfaceMuted }]}
    >
      <UploadPreview upload={upload} />
      <Column gap="xxs" style={[styles.progressBox, { backgroundColor: colors.surface }]}>
        <Text {...TILE_TEXT_PROPS}>Uploading…</Text>
        <View style={[styles.bar, { backgroundColor: colors.border }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </Column>
    </View>
  );
}

type FailedTileProps = {
  upload: RoomUpload;
  action: IconLabel;
  offlineAction?: string;
  onPress: () => void;
};

export function FailedTile({ upload, action, ...touchableProps }: FailedTileProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.dangerContainer, borderColor: colors.danger };
  return (
    <Touchable
      aria-label={`${action.label} failed photo`}
      style={[styles.tile, styles.uploadTile, styles.failedTile, colorStyle]}
      {...touchableProps}
    >
      <UploadPreview upload={upload} />
      <TileLabel {...action} background="danger" color="onDanger" />
    </Touchable>
  );
}

export function AddPhotoTile({ isPicking, onPress }: { isPicking: boolean; onPress: () => void }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.borderStrong };
  return (
    <Touchable
      aria-label="Add a photo"
      aria-busy={isPicking}
      isDisabled={isPicking}
      offlineAction="upload a photo"
      onPress={onPress}
      style={[styles.tile, styles.addTile, colorStyle]}
    >
      {isPicking ? <Spinner /> : <IconTile icon="add" tone="accent" size={32} />}
      <Text {...TILE_TEXT_PROPS}>Add a photo</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: SPACING.sm, borderRadius: RADII.input, overflow: 'hidden' },
  savedTile: { alignItems: 'flex-start' },
  uploadTile: { justifyContent: 'flex-end', padding: SPACING.xs },
  failedTile: { borderWidth: 2 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  preview: { ...StyleSheet.absoluteFill, opacity: 0.6 },
  label: { minHeight: 24, paddingHorizontal: SPACING.md, borderRadius: RADII.pill },
  progressBox: { padding: SPACING.sm, paddingTop: SPACING.xxs, borderRadius: 10 },
  bar: { height: 5, borderRadius: RADII.pill },
});
