import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useColors';
import { RADIUS, SPACING } from '../../theme';
import { Icon, Spinner, Text, Touchable } from '../ui';

const FRAME_HEIGHT = 68;

export type PhotoShape = 'circle' | 'square' | 'wide';

interface PhotoButtonProps {
  shape: PhotoShape;
  label: string;
  hint: string;
  isBusy: boolean;
  onPress: () => void;
  /** The chosen photo. Without one, the frame shows a camera. */
  preview: ReactNode;
}

/** The row of a form that holds one photo. */
export function PhotoButton({
  shape,
  label,
  hint,
  isBusy,
  onPress,
  preview,
}: PhotoButtonProps): React.JSX.Element {
  const styles = useStyles();
  const content = preview ?? <Icon name="camera" size={26} color="accent" />;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={hint}
      disabled={isBusy}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.frame, styles[shape]]}>
        {isBusy ? <Spinner color="accent" /> : content}
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    height: FRAME_HEIGHT,
    overflow: 'hidden',
    backgroundColor: colors.accentSubtle,
  },
  circle: { width: FRAME_HEIGHT, borderRadius: RADIUS.round },
  square: { width: FRAME_HEIGHT, borderRadius: RADIUS.card },
  wide: { width: FRAME_HEIGHT * 1.8, borderRadius: RADIUS.card },
  texts: { flex: 1 },
}));
