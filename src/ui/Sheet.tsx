import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { layout } from './layout';
import { Overlay, type DismissOverlay } from './Overlay';
import { useScheme } from './SchemeProvider';
import { SlideIn } from './SlideIn';
import { cornerRadius, spacing } from './tokens';

interface SheetProps {
  title: string;
  onCancel: () => void;
  children: (dismiss: DismissOverlay) => ReactNode;
}

/** A bottom sheet that stays above the keyboard and scrolls when it does not fit. */
export function Sheet({ title, onCancel, children }: SheetProps) {
  const { color } = useScheme();
  const insets = useSafeAreaInsets();
  return (
    <Overlay label={title} onCancel={onCancel}>
      {dismiss => (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
        >
          <SlideIn distance={96} style={[styles.sheet, { backgroundColor: color.card }]}>
            <ScrollView
              bounces={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                layout.column,
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              <AppText role="heading" preset="subtitle">
                {title}
              </AppText>
              {children(dismiss)}
            </ScrollView>
          </SlideIn>
        </KeyboardAvoidingView>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: cornerRadius.overlay,
    borderTopRightRadius: cornerRadius.overlay,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xl },
});
