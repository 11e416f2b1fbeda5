import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '../../theme';
import { Card, IconButton, Text, type Action } from '../ui';

interface CvSectionProps {
  title: string;
  action: Action & { icon: IconName; isDisabled?: boolean };
  isEmpty: boolean;
  /** Replaces `children` while `isEmpty` is true. */
  emptyMessage: string;
  children: ReactNode;
}

export function CvSection({
  title,
  action,
  isEmpty,
  emptyMessage,
  children,
}: CvSectionProps): React.JSX.Element {
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton {...action} color="accent" />
      </View>
      {isEmpty ? (
        <Text variant="caption" color="textMuted">
          {emptyMessage}
        </Text>
      ) : (
        children
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the empty space of the button's touch target.
  header: { flexDirection: 'row', alignItems: 'center', marginVertical: -10, marginRight: -10 },
  title: { flex: 1 },
});
