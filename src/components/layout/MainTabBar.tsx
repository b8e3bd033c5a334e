import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from '../common/Icon';
import { ScalePressable } from '../common/ScalePressable';
import { ThemedText } from '../common/ThemedText';

const TAB_ICONS: Record<string, { active: IconName; inactive: IconName }> = {
  Map: { active: 'map', inactive: 'map-outline' },
  Feed: { active: 'view-agenda', inactive: 'view-agenda-outline' },
  Lists: { active: 'bookmark-multiple', inactive: 'bookmark-multiple-outline' },
  Friends: { active: 'account-multiple', inactive: 'account-multiple-outline' },
  Profile: { active: 'account-circle', inactive: 'account-circle-outline' },
};

export function MainTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(buildStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isActive = index === state.index;
        const icons = TAB_ICONS[route.name];
        const badge = descriptors[route.key]?.options.tabBarBadge;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isActive && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        }

        return (
          <ScalePressable
            // React Native gives the `tab` role no trait on iOS, so VoiceOver does not announce it.
            accessibilityHint={`Tab ${index + 1} of ${state.routes.length}`}
            aria-label={badge ? `${route.name}, ${badge} new` : route.name}
            aria-selected={isActive}
            key={route.key}
            onPress={selectTab}
            role="tab"
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              {icons && (
                <Icon
                  color={isActive ? 'accentFg' : 'fgTertiary'}
                  name={isActive ? icons.active : icons.inactive}
                  size={23}
                />
              )}
              {badge ? (
                <View style={styles.badge}>
                  <ThemedText allowFontScaling={false} color="fgOnAccent" variant="captionSmall">
                    {badge}
                  </ThemedText>
                </View>
              ) : null}
            </View>
            <ThemedText
              color={isActive ? 'fgDefault' : 'fgTertiary'}
              maxFontSizeMultiplier={1.3}
              variant="captionSmall"
            >
              {route.name}
            </ThemedText>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.bgElevated,
      borderTopColor: colors.strokeSubtle,
      borderTopWidth: 1,
      flexDirection: 'row',
      paddingHorizontal: 6,
    },
    tab: { alignItems: 'center', flex: 1, gap: 2, paddingBottom: 2, paddingTop: 6 },
    pill: {
      alignItems: 'center',
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radiusFull,
      height: 30,
      justifyContent: 'center',
      width: 52,
    },
    activePill: { backgroundColor: colors.accentBg },
    badge: {
      alignItems: 'center',
      backgroundColor: colors.accentFill,
      borderRadius: radii.radiusFull,
      height: 18,
      justifyContent: 'center',
      minWidth: 18,
      paddingHorizontal: spacing.space4,
      position: 'absolute',
      right: 2,
      top: -3,
    },
  });
