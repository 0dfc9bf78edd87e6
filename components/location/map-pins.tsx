import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type ColorName, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileSummary } from '@/types/api.generated';

const PIN_SIZE = 44;
const LARGE_PIN_SIZE = 52;
const MAX_PIN_COUNT = 999;

type PinProps = PropsWithChildren<{
  color: ColorName;
  hasHalo?: boolean;
  isSelected?: boolean;
  style: StyleProp<ViewStyle>;
}>;

/** Android clips a marker to its root view, so the frame leaves room for the shadow. */
function Pin({ color, hasHalo, isSelected, style, children }: PinProps) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors[color], borderColor: colors.pinBorder };
  return (
    <View
      style={[
        styles.frame,
        hasHalo && { borderRadius: RADII.pill, backgroundColor: `${colors[color]}29` },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <View style={[styles.pin, colorStyle, style]}>{children}</View>
    </View>
  );
}

function PinCount({ count, color }: { count: number; color: ColorName }) {
  return (
    <Text variant="headline" color={color} allowFontScaling={false}>
      {count > MAX_PIN_COUNT ? `${MAX_PIN_COUNT}+` : count}
    </Text>
  );
}

/** The center of a search area. */
export function CenterPin() {
  return <Pin color="primary" hasHalo style={styles.center} />;
}

type ClusterPinProps = { count?: number; isSelected?: boolean };

export function EventPin({ count = 1, isSelected }: ClusterPinProps) {
  return (
    <Pin color="eventAccent" isSelected={isSelected} style={styles.event}>
      <Icon name="calendar" size={19} color="onEvent" />
      {count > 1 && <PinCount count={count} color="onEvent" />}
    </Pin>
  );
}

/** The profiles in one or more geohash5 cells. */
export function CellPin({ count = 1, isSelected }: ClusterPinProps) {
  const size = count < 10 ? PIN_SIZE : LARGE_PIN_SIZE;
  return (
    <Pin color="personAccent" hasHalo isSelected={isSelected} style={{ width: size, height: size }}>
      {count > 1 ? (
        <PinCount count={count} color="onPerson" />
      ) : (
        <Icon name="person" color="onPerson" />
      )}
    </Pin>
  );
}

export function ProfilePin({ profile, score }: { profile: ProfileSummary; score?: number }) {
  const { colors } = useTheme();
  const scoreStyle = { backgroundColor: colors.personAccent, borderColor: colors.pinBorder };
  return (
    <View style={styles.profileFrame}>
      <Pin
        color="personAccent"
        hasHalo
        style={[
          styles.profile,
          { backgroundColor: colors.pinBorder, borderColor: colors.personAccent },
        ]}
      >
        <Avatar profile={profile} width={PIN_SIZE} isCircle />
      </Pin>
      {score !== undefined && (
        <View style={[styles.score, scoreStyle]}>
          <Text variant="badge" color="onPerson" allowFontScaling={false}>
            {score}%
          </Text>
        </View>
      )}
    </View>
  );
}

export function RadiusLabel({ radiusKm }: { radiusKm: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.radiusLabel, { backgroundColor: colors.primary }]}>
      <Text variant="badge" color="onPrimary" numberOfLines={1} allowFontScaling={false}>
        {radiusKm} km
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { padding: SPACING.sm, borderRadius: RADII.block },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 3,
    boxShadow: SHADOWS.pin,
  },
  center: { width: 18, height: 18 },
  event: {
    minWidth: PIN_SIZE,
    height: PIN_SIZE,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
  },
  profileFrame: { alignItems: 'center', paddingVertical: SPACING.md },
  profile: { padding: 3 },
  score: {
    position: 'absolute',
    bottom: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
  radiusLabel: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADII.pill },
});
