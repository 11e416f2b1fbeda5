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
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant={variant} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  icon: { paddingTop: 1 },
  text: { flexShrink: 1 },
});
