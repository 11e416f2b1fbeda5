import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { getForegroundColor, MAX_FONT_SCALE, TYPOGRAPHY, type ForegroundName } from '../../theme';

type TextVariant = keyof typeof TYPOGRAPHY;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ForegroundName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): React.JSX.Element {
  const colorStyle = { color: getForegroundColor(useColors(), color) };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles[variant], colorStyle, isCentered && styles.centered, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  centered: { textAlign: 'center' },
});
