import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { ScrollToFieldContext } from './Field';
import { useFieldScroll } from './useFieldScroll';

/** The height of the enclosing sheet's scroll view, which shrinks when the keyboard opens. */
export const SheetViewportHeightContext = createContext<number | undefined>(undefined);

interface SheetScrollViewProps {
  /** The space that the sheet's header covers. */
  paddingTop: number;
  paddingBottom: number;
  children: ReactNode;
}

export function SheetScrollView({
  paddingTop,
  paddingBottom,
  children,
}: SheetScrollViewProps): React.JSX.Element {
  const { scrollViewRef, contentRef, scrollToField } =
    useFieldScroll<BottomSheetScrollViewMethods>(paddingTop);
  const [viewportHeight, setViewportHeight] = useState<number>();

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, { paddingTop, paddingBottom }]}
      >
        <ScrollToFieldContext value={scrollToField}>
          <SheetViewportHeightContext value={viewportHeight}>{children}</SheetViewportHeightContext>
        </ScrollToFieldContext>
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.screen },
});
