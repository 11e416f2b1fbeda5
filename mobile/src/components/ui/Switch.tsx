import { Switch as NativeSwitch, StyleSheet, View } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { HEIGHT, OPACITY, OVERLAY_COLORS, SPACING } from '../../theme';
import { Text } from './Text';

const SWITCH_HIT_SLOP = 10;

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The platform's switch in the app's colors. `label` is read by screen readers only. */
export function Switch({ label, value, onChange, isDisabled }: SwitchProps): React.JSX.Element {
  const colors = useColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={isDisabled}
      hitSlop={SWITCH_HIT_SLOP}
      trackColor={{ false: colors.border, true: colors.accent }}
      thumbColor={OVERLAY_COLORS.foreground}
      ios_backgroundColor={colors.border}
    />
  );
}

interface SwitchRowProps extends SwitchProps {
  hint?: string;
}

export function SwitchRow({ hint, ...switchProps }: SwitchRowProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <View style={[styles.texts, switchProps.isDisabled && styles.disabled]}>
        <Text aria-hidden>{switchProps.label}</Text>
        {hint ? (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch {...switchProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: HEIGHT.touchTarget,
  },
  texts: { flex: 1 },
  disabled: { opacity: OPACITY.disabled },
});
