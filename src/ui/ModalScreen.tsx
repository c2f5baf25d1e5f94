import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReportBottomInset } from './BottomInset';
import { layout } from './layout';
import { PageHeader } from './PageHeader';
import { RoundButton } from './RoundButton';
import { useScheme } from './SchemeProvider';
import { size, spacing } from './tokens';
import { useIsScrolled } from './useIsScrolled';

interface ModalScreenProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
  /** Stays visible above the keyboard. */
  primaryAction?: ReactNode;
  /** Hidden while the keyboard is open. */
  secondaryAction?: ReactNode;
}

export function ModalScreen({
  title,
  subtitle,
  primaryAction,
  secondaryAction,
  children,
}: ModalScreenProps) {
  const navigation = useNavigation();
  const { color } = useScheme();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, scrollProps] = useIsScrolled();
  useReportBottomInset(footerHeight + insets.bottom);

  // An iOS modal is a sheet that already starts below the status bar.
  const paddingTop = Platform.OS === 'ios' ? spacing.xs : insets.top;

  return (
    <View
      style={[
        layout.fill,
        { paddingTop, paddingBottom: insets.bottom, backgroundColor: color.background },
      ]}
    >
      <PageHeader
        isScrolled={isScrolled}
        preset="subtitle"
        title={title}
        subtitle={subtitle}
        action={<RoundButton label="Close" glyph={X} onPress={navigation.goBack} />}
      />
      <KeyboardAwareScrollView
        {...scrollProps}
        tabIndex={0}
        bottomOffset={footerHeight + size.fieldErrorClearance}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, layout.stack, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ backgroundColor: color.background }}
      >
        <View
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[layout.column, styles.footer]}
        >
          {primaryAction}
          {!isKeyboardVisible && secondaryAction}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  footer: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
