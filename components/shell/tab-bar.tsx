import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { useUnreadMessageCount } from '@/hooks/messages/use-conversations';

const TABS = [
  { routeName: 'Discover', icon: 'compass' },
  { routeName: 'Map', icon: 'map' },
  { routeName: 'Events', icon: 'calendar' },
  { routeName: 'Connections', icon: 'people' },
  { routeName: 'Me', icon: 'person-circle' },
] as const;

type TabButtonProps = (typeof TABS)[number] &
  Pick<BottomTabBarProps, 'navigation'> & {
    index: number;
    isSelected: boolean;
    unreadCount: number;
  };

function TabButton({
  routeName,
  icon,
  index,
  isSelected,
  unreadCount,
  navigation,
}: TabButtonProps) {
  const { colors } = useTheme();

  function selectTab() {
    const route = navigation.getState().routes.find(({ name }) => name === routeName);
    // A list listens to tabPress, and scrolls to its top when its own tab is pressed again.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    navigation.navigate(routeName, route?.params);
  }

  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? `${routeName}, ${unreadCount} unread` : routeName}
      aria-selected={isSelected}
      // iOS has no trait for the tab role.
      accessibilityHint={Platform.select({ ios: `Tab ${index + 1} of ${TABS.length}` })}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={routeName}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.pill, { backgroundColor: isSelected ? colors.accent : colors.surface }]}>
        <Icon
          name={isSelected ? icon : `${icon}-outline`}
          size={22}
          color={isSelected ? 'onAccent' : 'textSecondary'}
        />
        <CountBadge count={unreadCount} style={[styles.badge, { borderColor: colors.surface }]} />
      </View>
      <Text
        variant="tabLabel"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {routeName}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const unreadMessageCount = useUnreadMessageCount();
  const selectedRouteName = state.routes[state.index]?.name;
  const barStyle = {
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    backgroundColor: colors.surface,
    borderColor: colors.border,
  };

  return (
    <Row role="tablist" style={[styles.bar, barStyle]}>
      {TABS.map((tab, index) => (
        <TabButton
          key={tab.routeName}
          {...tab}
          index={index}
          isSelected={tab.routeName === selectedRouteName}
          unreadCount={tab.routeName === 'Connections' ? unreadMessageCount : 0}
          navigation={navigation}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.sm, borderTopWidth: 1 },
  tab: { flexGrow: 1, alignItems: 'center', gap: SPACING.xxs },
  badge: { position: 'absolute', top: -5, right: -4, minWidth: 22, minHeight: 22, borderWidth: 2 },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
