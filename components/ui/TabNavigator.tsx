import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, tones } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { fonts } from '@/constants/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TAB_BAR_HEIGHT = 64;
const MAX_LABEL_FONT_SCALE = 1.3;
const MAX_BADGE_COUNT = 99;

interface TabDefinition {
  /** The route's file name, without extension. */
  name: string;
  title: string;
  icon: IconName;
  focusedIcon: IconName;
  badgeCount?: number;
}

interface TabNavigatorProps {
  tabs: TabDefinition[];
  /** Shown above the tab bar on every tab. */
  banner: ReactNode;
}

function getTabColor(isFocused: boolean): string {
  return isFocused ? colors.text : colors.textSecondary;
}

function formatBadge(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

export function TabNavigator({ tabs, banner }: TabNavigatorProps) {
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      backBehavior="initialRoute"
      tabBar={(tabBarProps) => (
        <>
          {banner}
          <BottomTabBar {...tabBarProps} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {tabs.map(({ name, title, icon, focusedIcon, badgeCount = 0 }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: badgeCount > 0 ? `${title}, ${badgeCount}` : title,
            tabBarBadge: badgeCount > 0 ? formatBadge(badgeCount) : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? focusedIcon : icon} size={24} color={getTabColor(focused)} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="chip"
                color={getTabColor(focused)}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={{ fontFamily: focused ? fonts.bold : fonts.medium }}
              >
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: spacing.xs,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    elevation: 0,
  },
  badge: {
    backgroundColor: tones.danger.foreground,
    fontFamily: fonts.bold,
    fontWeight: 'normal',
    fontSize: 11,
  },
});
