import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { hideToast, useToastStore, type ToastTone } from '../../stores/toastStore';
import { HEIGHT, RADIUS, SPACING, type IconName } from '../../theme';
import { Icon } from './Icon';
import { useTopSheetId } from './sheetStack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 4000;
/** Keeps the toast above a tab bar or a ScreenFooter with its main button. */
const FOOTER_CLEARANCE = HEIGHT.control + 3 * SPACING.md;

const ICON_BY_TONE: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
};

/**
 * Shows the toast of `showToast`. Render it once, after the navigator and the sheets. A tap
 * dismisses it.
 */
export function ToastHost(): React.JSX.Element {
  const toast = useToastStore((state) => state.toast);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // At the bottom, the toast would cover a sheet's buttons.
  const isAtTop = useTopSheetId() !== undefined;

  useEffect(() => {
    if (!toast) {
      return;
    }
    announceMessage(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        isAtTop ? { top: insets.top } : { bottom: insets.bottom + FOOTER_CLEARANCE },
      ]}
    >
      {toast && (
        <Animated.View entering={FadeInDown} exiting={FadeOut}>
          <Touchable
            role="alert"
            onPress={hideToast}
            style={[styles.toast, { backgroundColor: colors.tones[toast.tone].foreground }]}
          >
            <Icon name={ICON_BY_TONE[toast.tone]} color="onAccent" />
            <Text variant="bodyStrong" color="onAccent" style={styles.message}>
              {toast.message}
            </Text>
          </Touchable>
        </Animated.View>
      )}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: HEIGHT.control,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1 },
});
