import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Returns whether a scroll view has left its top, and the props to spread on it. */
export function useIsScrolled(): [
  isScrolled: boolean,
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>,
] {
  const [isScrolled, setIsScrolled] = useState(false);
  return [
    isScrolled,
    {
      onScroll: event => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
      scrollEventThrottle: 16,
    },
  ];
}
