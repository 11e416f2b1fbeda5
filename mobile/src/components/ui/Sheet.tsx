import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/useColors';
import { HEIGHT, SPACING } from '../../theme';
import type { Action } from './Button';
import { ScreenFooter } from './Screen';
import { SheetModal, type SheetVisibilityProps } from './SheetModal';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface SheetLayoutProps {
  title: string;
  /** A link beside the title, such as "Clear". */
  action?: Action;
  /** Stays under the title while the content scrolls. */
  header?: ReactNode;
  /** Buttons that stay at the bottom while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet as tall as its content, which scrolls when it exceeds the screen. */
export function Sheet({
  isOpen,
  onClose,
  ...layoutProps
}: SheetVisibilityProps & SheetLayoutProps): React.JSX.Element {
  return (
    <SheetModal isOpen={isOpen} onClose={onClose} label={layoutProps.title}>
      <SheetLayout {...layoutProps} />
    </SheetModal>
  );
}

/**
 * The modal takes its height from the scroll view's content alone. The header and footer therefore
 * overlay the scroll view, and their heights are added to its padding.
 */
export function SheetLayout({
  title,
  action,
  header,
  footer,
  children,
}: SheetLayoutProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState<number>(HEIGHT.touchTarget);
  const [footerHeight, setFooterHeight] = useState(HEIGHT.control + SPACING.xl + insets.bottom);
  const paddingBottom = (footer ? footerHeight : insets.bottom) + SPACING.lg;

  return (
    <>
      <View
        style={styles.header}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {action && <TextLink {...action} />}
        </View>
        {header}
      </View>
      <SheetScrollView paddingTop={headerHeight} paddingBottom={paddingBottom}>
        {children}
      </SheetScrollView>
      {footer ? (
        <View
          style={styles.footer}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      ) : null}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: {
    position: 'absolute',
    // The overlap hides scrolled content when the sheet rests on a fractional pixel.
    top: -1,
    left: 0,
    right: 0,
    zIndex: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
    backgroundColor: colors.background,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
  footer: { position: 'absolute', bottom: 0, left: 0, right: 0 },
}));
