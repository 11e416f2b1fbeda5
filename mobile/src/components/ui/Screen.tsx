import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '../../hooks/useBottomInset';
import { createStylesHook } from '../../hooks/useColors';
import { SPACING } from '../../theme';

interface ScreenProps {
  children: ReactNode;
  /** Draws under the status bar, for a screen that starts with an image. */
  isEdgeToEdge?: boolean;
}

/**
 * The root of every screen. It applies the top and side safe areas. ScreenScrollView, ScreenFooter
 * and PaginatedList apply the bottom one, so that content scrolls under the home indicator.
 */
export function Screen({ children, isEdgeToEdge = false }: ScreenProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: isEdgeToEdge ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, insetStyle]}>{children}</View>;
}

/** Scrolling content with the screen padding and the card gap between its children. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): React.JSX.Element {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

interface ScreenFooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** In a row, give the main button `flex: 1`. */
  direction?: 'column' | 'row';
}

/** The bar at the bottom of a screen that holds its main action. */
export function ScreenFooter({
  direction = 'column',
  ...viewProps
}: ScreenFooterProps): React.JSX.Element {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.md;
  return (
    <View {...viewProps} style={[styles.footer, { flexDirection: direction, paddingBottom }]} />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
