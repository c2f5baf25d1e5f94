import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import List from 'lucide-react-native/icons/list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../ui/AppText';
import { useCardStyle } from '../ui/Card';
import { Icon, type Glyph } from '../ui/Icon';
import { layout } from '../ui/layout';
import { PressableScale } from '../ui/PressableScale';
import { useScheme } from '../ui/SchemeProvider';
import { useTabBarOffset } from '../ui/TabScreen';
import { cornerRadius, size, spacing } from '../ui/tokens';
import { useAnimatedValue } from '../ui/useAnimatedValue';
import type { TabRoutes } from './routes';

const GLYPHS: Record<keyof TabRoutes, Glyph> = {
  Today: Clock,
  History: List,
  Calendar: CalendarDays,
  Settings: SlidersHorizontal,
};

/** iOS has no trait for a tab, so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const { color, shadow } = useScheme();
  const cardStyle = useCardStyle();
  const offset = useTabBarOffset();
  const tabPercent = 100 / state.routes.length;
  const indicatorPercent = useAnimatedValue(state.index * tabPercent);
  const indicatorStyle = useAnimatedStyle(() => ({ left: `${indicatorPercent.get()}%` }));

  function selectTab(route: (typeof state.routes)[number]) {
    Keyboard.dismiss();
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View style={[styles.frame, { paddingBottom: offset }]}>
      {/* Hides the strip of content that would show between the bar and the edge of the screen. */}
      <View
        style={[
          styles.frame,
          { height: offset + cornerRadius.tabBar, backgroundColor: color.background },
        ]}
      />
      <View style={layout.column}>
        <View role="tablist" style={[cardStyle, styles.bar, { boxShadow: shadow.floating }]}>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const foreground = isSelected ? 'accent' : 'textSecondary';
            return (
              <PressableScale
                key={route.key}
                role={TAB_ROLE}
                label={route.name}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <Icon glyph={GLYPHS[route.name as keyof TabRoutes]} color={foreground} size={22} />
                <AppText preset={isSelected ? 'gridStrong' : 'grid'} color={foreground}>
                  {route.name}
                </AppText>
              </PressableScale>
            );
          })}
          <Animated.View
            style={[styles.indicatorSlot, { width: `${tabPercent}%` }, indicatorStyle]}
          >
            <View style={[styles.indicator, { backgroundColor: color.accent }]} />
          </Animated.View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  bar: { height: size.tabBar, flexDirection: 'row', borderRadius: cornerRadius.tabBar },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingBottom: spacing.xs,
  },
  indicatorSlot: { position: 'absolute', bottom: 7, alignItems: 'center', pointerEvents: 'none' },
  indicator: { width: 14, height: 3, borderRadius: cornerRadius.round },
});
