import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { SpringPressable } from '../components/SpringPressable';
import { DOCK_HEIGHT, RADII, SCREEN_MARGIN } from '../constants/theme';
import { useBottomInsets } from '../hooks/useBottomInsets';
import { createThemedStyles } from '../hooks/useTheme';
import { DOCK_ROUTE_NAMES, TABS } from './tabs';

const DOCK_PADDING = 5;

export function Dock({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { floatingBarOffset } = useBottomInsets();
  const selectedRoute = state.routes[state.index];
  const screenName = selectedRoute && getFocusedRouteNameFromRoute(selectedRoute);
  if (screenName !== undefined && !DOCK_ROUTE_NAMES.includes(screenName)) {
    return null;
  }

  function selectTab(tabName: string) {
    // The selected tab's stack listens for this event to pop to its first screen.
    const target = state.routes.find((route) => route.name === tabName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tabName);
  }

  return (
    <View role="tablist" style={[styles.dock, { bottom: floatingBarOffset }]}>
      {TABS.map(({ name, rootRouteName: label, icon, selectedIcon }, index) => {
        const isSelected = name === selectedRoute?.name;
        const color = isSelected ? 'accentText' : 'textSecondary';
        return (
          <SpringPressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            // iOS has no trait for the role "tab".
            accessibilityHint={`Tab ${index + 1} of ${TABS.length}`}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            allowsRapidPresses
            onPress={() => selectTab(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Icon name={isSelected ? selectedIcon : icon} size={23} color={color} />
            <AppText
              variant="tileLabel"
              weight="medium"
              color={color}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {label}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dock: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: DOCK_HEIGHT,
    padding: DOCK_PADDING,
    flexDirection: 'row',
    borderRadius: RADII.dock,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADII.dock - DOCK_PADDING,
  },
  selectedTab: { backgroundColor: colors.accentSurface },
  label: { fontSize: 11 },
}));
