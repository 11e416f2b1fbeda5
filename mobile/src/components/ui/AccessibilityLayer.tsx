import { useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { create } from 'zustand';

/** The ids of the open sheets, in the order in which they were opened. */
const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Keeps a sheet on the stack while `isOpen` is true. Returns the id for its AccessibilityLayer. */
export function useSheetStackEntry(isOpen: boolean): string {
  const sheetId = useId();

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    useSheetStackStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => {
      useSheetStackStore.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
    };
  }, [isOpen, sheetId]);

  return sheetId;
}

interface AccessibilityLayerProps extends Omit<ViewProps, 'style'> {
  /** Undefined is the navigator, which is under every sheet. */
  sheetId?: string;
}

/**
 * Fills its parent, and hides its content from screen readers while a sheet is open above it. A
 * sheet is not a native modal, so VoiceOver and TalkBack would otherwise read what it covers.
 */
export function AccessibilityLayer({
  sheetId,
  ...viewProps
}: AccessibilityLayerProps): React.JSX.Element {
  const isCovered = useSheetStackStore(({ sheetIds }) => sheetIds.at(-1) !== sheetId);
  return (
    <View
      {...viewProps}
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    />
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
