import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getOutlineIcon, Icon } from '../components/ui';
import { createStylesHook, useColors } from '../hooks/useColors';
import { FONT_FAMILIES, SPACING, TYPOGRAPHY, type IconName } from '../theme';

const TAB_BAR_HEIGHT = 56;

export function useTabBarOptions(): BottomTabNavigationOptions {
  const colors = useColors();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // iOS keeps the size of the labels, and enlarges one on a long press instead.
  const labelScale = Platform.OS === 'ios' ? 1 : Math.max(1, fontScale);
  const extraLabelHeight = TYPOGRAPHY.tabLabel.lineHeight * (labelScale - 1);

  return {
    headerShown: false,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: { height: TAB_BAR_HEIGHT + extraLabelHeight + insets.bottom },
  };
}

/** `icon` is the filled icon of the focused tab. Otherwise the tab shows its outline variant. */
export function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : getOutlineIcon(icon)}
        size={24}
        color={focused ? 'accent' : 'textMuted'}
      />
    ),
  };
}

const useStyles = createStylesHook((colors) => ({
  // The tab bar's default weight would make Android look for another file of the font family.
  label: { ...TYPOGRAPHY.tabLabel, fontWeight: 'normal', marginHorizontal: -SPACING.xs },
  // The border separates the badge from the focused icon, which has the same color.
  badge: {
    top: -5,
    end: -7,
    height: 20,
    minWidth: 20,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: 10,
    color: colors.onAccent,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
    lineHeight: 16,
  },
}));
