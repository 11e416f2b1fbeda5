import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

/** A larger label breaks inside a word when three tiles share a 320-point screen. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface StatisticTileProps {
  value: string;
  label: string;
  /** Shows `value` in the accent color, for a count that needs attention. */
  isHighlighted?: boolean;
  onPress?: () => void;
}

export function StatisticTile({
  value,
  label,
  isHighlighted = false,
  onPress,
}: StatisticTileProps): React.JSX.Element {
  return (
    <Card isPadded={false} onPress={onPress} style={styles.tile}>
      <Text
        variant="title"
        color={isHighlighted ? 'accent' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </Text>
    </Card>
  );
}

/** A row of StatisticTiles of equal width. */
export function StatisticRow({ children }: { children: ReactNode }): React.JSX.Element {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: SPACING.md, paddingRight: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
