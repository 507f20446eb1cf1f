import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { CONTENT_COLUMN, createThemedStyles, FONTS, SPACING } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

const TABS: { routeName: string; label: string; icon: IconName }[] = [
  { routeName: 'index', label: 'Overview', icon: 'view-dashboard-outline' },
  { routeName: 'drops', label: 'Drops', icon: 'format-list-checks' },
  { routeName: 'idfs', label: 'IDFs', icon: 'server-outline' },
  { routeName: 'gallery', label: 'Gallery', icon: 'image-multiple-outline' },
  { routeName: 'export', label: 'Export', icon: 'tray-arrow-up' },
];

/** A screen hides it with the option `tabBarStyle: { display: 'none' }`. */
export function ProjectTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const activeRoute = state.routes[state.index];
  if (!activeRoute || descriptors[activeRoute.key]?.options.tabBarStyle) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isActive = routeName === activeRoute.name;
          const color = isActive ? 'onPrimaryContainer' : 'onSurfaceVariant';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName, activeRoute.params)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isActive && styles.activeIndicator]}>
                <Icon name={icon} color={color} />
              </View>
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={isActive && styles.activeLabel}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.outlineVariant, backgroundColor: colors.surface },
  tabs: { ...CONTENT_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeIndicator: { backgroundColor: colors.primaryContainer },
  activeLabel: { fontFamily: FONTS.bold },
}));
