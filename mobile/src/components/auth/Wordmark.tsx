import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from '../ui';

export function Wordmark(): React.JSX.Element {
  return (
    <View style={styles.row}>
      <Image
        source={require('../../../assets/app-icon.png')}
        accessibilityLabel=""
        style={styles.icon}
      />
      <Text variant="title" color="accent">
        Zanat
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  icon: { width: 32, height: 32, borderRadius: SPACING.sm },
});
