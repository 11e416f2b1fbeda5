import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTopSheetId } from './sheetStack';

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
  const isCovered = useTopSheetId() !== sheetId;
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
