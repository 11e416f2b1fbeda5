import { StyleSheet, View } from 'react-native';

import type { ForegroundName } from '../../theme';
import { Text } from './Text';

interface DetailLineProps {
  name: string;
  details: string;
  color?: ForegroundName;
}

/** "Kafe Era · Tirana · 1.2 km" on one line. A long `name` is truncated, so `details` stay visible. */
export function DetailLine({
  name,
  details,
  color = 'textMuted',
}: DetailLineProps): React.JSX.Element {
  return (
    <View style={styles.line}>
      <Text variant="caption" color={color} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {name !== '' && details !== '' && (
        <Text aria-hidden variant="caption" color={color}>
          {'\u00A0·\u00A0'}
        </Text>
      )}
      <Text variant="caption" color={color} numberOfLines={1} style={styles.details}>
        {details}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  details: { flexShrink: 0, maxWidth: '90%' },
});
