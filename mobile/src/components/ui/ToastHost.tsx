import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceMessage } from '../../hooks/useAnnouncement';
import { useColors } from '../../hooks/useColors';
import { hideToast, useToastStore, type ToastTone } from '../../stores/toastStore';
import { HEIGHT, RADIUS, SPACING, type IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

const ICON_BY_TONE: Record<ToastTone, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
};

/**
 * Shows the toast of `showToast`. Render it once, after the navigator and the sheets. It is over
 * the header, clear of the keyboard, the tab bar, a screen's filters and its main button.
 */
export function ToastHost(): React.JSX.Element {
  const toast = useToastStore((state) => state.toast);
  const colors = useColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) {
      return;
    }
    announceMessage(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.host, { top: insets.top }]}>
      {toast && (
        <Animated.View
          accessible
          role="alert"
          entering={FadeInUp}
          exiting={FadeOut}
          style={[styles.toast, { backgroundColor: colors.tones[toast.tone].foreground }]}
        >
          <Icon name={ICON_BY_TONE[toast.tone]} color="onAccent" />
          <Text variant="bodyStrong" color="onAccent" style={styles.message}>
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.screen,
    right: SPACING.screen,
    pointerEvents: 'none',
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
