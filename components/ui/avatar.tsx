import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, Text, type ViewStyle } from 'react-native';
import { Svg } from 'react-native-svg';

import { AvatarMotif } from '@/components/ui/avatar-motif';
import { DECORATIVE_TEXT_PROPS } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { PrivatePhoto } from '@/components/ui/private-photo';
import { AVATAR_PALETTES } from '@/constants/avatar-palettes';
import { FONTS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileSummary } from '@/types/api.generated';
import { hashId, selectByHash } from '@/utils/text/hashing';

const MIN_WIDTH_FOR_MOTIF = 36;

export function getAvatarPalette(userId: string) {
  return selectByHash(AVATAR_PALETTES, hashId(userId));
}

/** The size and corners of a 100 × 120 arch scaled to width. */
export function getArchStyle(width: number): ViewStyle {
  return {
    width,
    height: width * 1.2,
    borderTopLeftRadius: width / 2,
    borderTopRightRadius: width / 2,
    borderBottomLeftRadius: width * 0.16,
    borderBottomRightRadius: width * 0.16,
  };
}

type AvatarProps = {
  profile: ProfileSummary;
  width: number;
  isCircle?: boolean;
  style?: ViewStyle;
};

/** The photo covers the drawn avatar, which stays visible if the photo cannot load. */
export function Avatar({ profile, width, isCircle, style }: AvatarProps) {
  const palette = getAvatarPalette(profile.userId);
  const [initial = ''] = profile.firstName.trim().toUpperCase();
  const shapeStyle = isCircle
    ? { width, height: width, borderRadius: width / 2 }
    : getArchStyle(width);

  return (
    <LinearGradient
      aria-hidden
      // On iOS, LinearGradient is a native view that ignores aria-* props.
      accessibilityElementsHidden
      colors={[palette.gradientStart, palette.gradientEnd]}
      style={[styles.avatar, shapeStyle, style]}
    >
      {width >= MIN_WIDTH_FOR_MOTIF && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 120"
          preserveAspectRatio="xMidYMax slice"
          style={StyleSheet.absoluteFill}
        >
          <AvatarMotif hash={hashId(profile.userId)} color={palette.motif} />
        </Svg>
      )}
      <Text
        {...DECORATIVE_TEXT_PROPS}
        allowFontScaling={false}
        style={[styles.initial, { fontSize: width * 0.52, color: palette.initial }]}
      >
        {initial}
      </Text>
      {profile.photoUrl ? <PrivatePhoto photoUrl={profile.photoUrl} /> : null}
    </LinearGradient>
  );
}

/** Overlapping circular avatars. */
export function AvatarStack({ profiles }: { profiles: ProfileSummary[] }) {
  const { colors } = useTheme();
  const ringStyle = { marginLeft: -SPACING.md, borderWidth: 2, borderColor: colors.surface };
  return (
    <Row style={styles.stack}>
      {profiles.map((profile) => (
        <Avatar key={profile.userId} profile={profile} width={30} isCircle style={ringStyle} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  initial: { fontFamily: FONTS.title, includeFontPadding: false },
  stack: { paddingLeft: SPACING.sm },
});
