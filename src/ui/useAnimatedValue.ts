import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { animation } from './tokens';

/** A shared value that eases to `target`, or jumps there when the system asks for reduced motion. */
export function useAnimatedValue(target: number, initialValue = target): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: animation.durationMs }));
  }, [value, target]);
  return value;
}
