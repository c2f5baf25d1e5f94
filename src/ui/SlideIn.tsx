import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedValue } from './useAnimatedValue';

/** Moves up by `distance` into its position when it mounts. */
export function SlideIn({ distance, style, ...props }: ViewProps & { distance: number }) {
  const offset = useAnimatedValue(0, distance);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View {...props} style={[style, slideStyle]} />;
}
