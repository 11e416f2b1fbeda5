import { StyleSheet, View } from 'react-native';

import type { ForegroundName, IconName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: IconName;
  text: string;
  variant?: 'caption' | 'label';
  color?: ForegroundName;
}

/** A line of small text after an icon, such as a location or a delivery state. */
export function IconText({
  icon,
  text,
  variant = 'caption',
  color = 'textMuted',
}: IconTextProps): React.JSX.Element {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
