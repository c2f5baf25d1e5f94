import { useScrollToTop } from '@react-navigation/native';
import { useRef, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReportBottomInset } from './BottomInset';
import { layout } from './layout';

import { PageHeader, type PageHeaderProps } from './PageHeader';
import { size, spacing } from './tokens';
import { useIsScrolled } from './useIsScrolled';

/** The distance from the bottom of the window to the floating tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.xs) + spacing.sm;
}

/** The content style of a tab's scroll view or list. Its end clears the tab bar. */
export function useTabContentStyle(): StyleProp<ViewStyle> {
  const paddingBottom = useTabBarOffset() + size.tabBar + spacing.lg;
  return [layout.column, { paddingTop: spacing.sm, paddingBottom }];
}

/** The fixed header of a tab, above a scrolling child. */
export function TabFrame({ children, ...headerProps }: PropsWithChildren<PageHeaderProps>) {
  const insets = useSafeAreaInsets();
  useReportBottomInset(useTabBarOffset() + size.tabBar);
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <PageHeader {...headerProps} />
      {children}
    </View>
  );
}

export function TabScreen({ children, ...headerProps }: PropsWithChildren<PageHeaderProps>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentStyle = useTabContentStyle();
  const [isScrolled, scrollProps] = useIsScrolled();
  useScrollToTop(scrollRef);
  return (
    <TabFrame {...headerProps} isScrolled={isScrolled}>
      <KeyboardAwareScrollView
        {...scrollProps}
        ref={scrollRef}
        bottomOffset={size.fieldErrorClearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, layout.stack]}
      >
        {children}
      </KeyboardAwareScrollView>
    </TabFrame>
  );
}
