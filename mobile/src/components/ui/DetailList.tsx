import { StyleSheet, View } from 'react-native';

import { listDetails, type Details } from '../../lib/text';
import { Text } from './Text';

const SEPARATOR_WIDTH = 11;

interface DetailListProps {
  details: Details;
  /** Wraps a detail that is longer than a line, instead of truncating it. */
  isMultiline?: boolean;
}

/**
 * "Vlore · Seasonal · Meals" on as many lines as `details` need. Each detail starts with a
 * separator, and the first separator of each line lies outside the clipped container.
 */
export function DetailList({ details, isMultiline = false }: DetailListProps): React.JSX.Element {
  return (
    <View style={styles.container}>
      <View style={styles.list}>
        {listDetails(details).map((detail) => (
          <View key={detail} style={styles.item}>
            <Text
              aria-hidden
              variant="caption"
              color="textMuted"
              isCentered
              style={styles.separator}
            >
              ·
            </Text>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={isMultiline ? undefined : 1}
              style={styles.text}
            >
              {detail}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  list: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  item: { flexDirection: 'row', maxWidth: '100%' },
  separator: { flexShrink: 0, width: SEPARATOR_WIDTH },
  text: { flexShrink: 1 },
});
