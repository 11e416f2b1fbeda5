import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme';
import { ScrollToFieldContext } from './Field';
import { Screen, ScreenFooter } from './Screen';
import { useFieldScroll } from './useFieldScroll';

/** Keeps a two-line error under the focused input above the footer. */
const CARET_CLEARANCE = 72;

interface FormScreenProps {
  /** A StackHeader. */
  header?: ReactNode;
  /** The main button, which stays above the keyboard. */
  footer: ReactNode;
  footerDirection?: 'column' | 'row';
  children: ReactNode;
}

/**
 * A scrolling form with a sticky footer. A failed submit scrolls to the first error when every
 * field receives its `field.ref` from react-hook-form; FormTextField does so itself.
 */
export function FormScreen({
  header,
  footer,
  footerDirection,
  children,
}: FormScreenProps): React.JSX.Element {
  const bottomInset = useBottomInset();
  const { scrollViewRef, contentRef, scrollToField } = useFieldScroll<KeyboardAwareScrollViewRef>(
    SPACING.lg,
  );
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={footerHeight - bottomInset + CARET_CLEARANCE}
        // The iOS keyboard of a multiline input has no key that dismisses it.
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <ScreenFooter
          direction={footerDirection}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
