import { useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { animation } from './tokens';

const ScalingView = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<PressableProps, 'style' | 'aria-label'> {
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The one press animation. Reanimated skips it when the system asks for reduced motion. */
export function PressableScale({ label, style, pressedStyle, ...props }: PressableScaleProps) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function animatePress(isDown: boolean) {
    setIsPressed(isDown);
    scale.set(withSpring(isDown ? animation.pressScale : 1, animation.pressSpring));
  }

  return (
    <ScalingView
      role="button"
      aria-label={label}
      {...props}
      onPressIn={() => animatePress(true)}
      onPressOut={() => animatePress(false)}
      style={[style, isPressed && pressedStyle, scaleStyle]}
    />
  );
}
