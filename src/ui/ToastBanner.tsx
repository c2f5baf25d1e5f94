import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FullWindowOverlay } from 'react-native-screens';
import { AppText } from './AppText';
import { useBottomInset } from './BottomInset';
import { Button } from './Button';
import { useCardStyle } from './Card';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { useScheme } from './SchemeProvider';
import { SlideIn } from './SlideIn';
import { size, spacing, COMPACT_MAX_SCALE } from './tokens';
import { useAnnouncement } from './useAnnouncement';

const TILES = {
  success: { glyph: Check, tone: 'positive' },
  info: { glyph: Info, tone: 'accent' },
  error: { glyph: CircleAlert, tone: 'negative' },
} as const;

interface ToastBannerProps {
  kind: keyof typeof TILES;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss: () => void;
}

export function ToastBanner({ kind, message, action, onDismiss }: ToastBannerProps) {
  const { color, shadow } = useScheme();
  const cardStyle = useCardStyle();
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  const paddingBottom = Math.max(useBottomInset(), keyboardHeight) + spacing.sm;
  useAnnouncement(message);

  const banner = (
    <View style={[StyleSheet.absoluteFill, styles.frame, { paddingBottom }]}>
      <SlideIn distance={spacing.lg} style={[layout.column, styles.slide]}>
        <View
          role="alert"
          style={[
            cardStyle,
            layout.row,
            styles.banner,
            { borderColor: color.toastBorder, boxShadow: shadow.floating },
          ]}
        >
          <Pressable
            role="button"
            accessibilityHint="Dismisses the message"
            onPress={onDismiss}
            style={styles.message}
          >
            <IconTile {...TILES[kind]} />
            <AppText
              preset="bodyStrong"
              maxFontSizeMultiplier={COMPACT_MAX_SCALE}
              style={layout.fill}
            >
              {message}
            </AppText>
          </Pressable>
          {action && <Button variant="plain" {...action} style={styles.action} />}
        </View>
      </SlideIn>
    </View>
  );

  // On iOS a modal screen covers the root view, so the toast needs a layer above the window.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {banner}
    </FullWindowOverlay>
  ) : (
    banner
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  slide: { pointerEvents: 'box-none' },
  banner: { paddingVertical: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.sm },
  message: {
    flex: 1,
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  action: { paddingHorizontal: spacing.sm },
});
