import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useColors } from '../../hooks/useColors';
import { getForegroundColor, type ForegroundName } from '../../theme';

interface SpinnerProps {
  color?: ForegroundName;
  /** Read by screen readers. The default is "Loading". */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** The View carries the label, because ActivityIndicator ignores `aria-*` props. */
export function Spinner({ color = 'textMuted', label, style }: SpinnerProps): React.JSX.Element {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label ?? t('common.loading')}
      style={[styles.spinner, style]}
    >
      <ActivityIndicator aria-hidden color={getForegroundColor(colors, color)} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { justifyContent: 'center', pointerEvents: 'none' },
});
