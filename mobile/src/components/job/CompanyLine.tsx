import { StyleSheet, View } from 'react-native';

import { Text } from '../ui';

interface CompanyLineProps {
  name: string;
  details: string;
}

/** "Kafe Era · Tirana · 1.2 km" on one line. A long `name` is truncated, so `details` stay visible. */
export function CompanyLine({ name, details }: CompanyLineProps): React.JSX.Element {
  return (
    <View style={styles.line}>
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {name !== '' && details !== '' && (
        <Text aria-hidden variant="caption" color="textMuted">
          {'\u00A0·\u00A0'}
        </Text>
      )}
      <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.details}>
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
