import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /**
   * Makes the whole card one button. Screen readers cannot reach a control nested in a button, so
   * a card with several controls omits `onPress` and holds sibling Touchables.
   */
  onPress?: () => void;
  /** False lets images and dividers reach the edges. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, isPadded = true, style }: CardProps): React.JSX.Element {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];

  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={cardStyle}>
        {children}
      </Touchable>
    );
  }
  return <View style={cardStyle}>{children}</View>;
}

const useStyles = createStylesHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.card, gap: SPACING.md },
}));
