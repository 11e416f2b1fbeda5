import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Interview } from '../../api/schema';
import { formatInterviewTime } from '../../lib/interview';
import { SPACING } from '../../theme';
import { Card, IconText, IconTile, Text } from '../ui';

interface InterviewCardProps {
  interview: Interview;
  /** The status and the viewer's actions. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InterviewCard({
  interview,
  children,
  style,
}: InterviewCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOutdated = interview.status === 'superseded' || interview.status === 'cancelled';

  return (
    <Card style={style}>
      <View style={styles.heading}>
        <IconTile icon="calendar" tone={isOutdated ? 'neutral' : 'warning'} />
        <View style={styles.texts}>
          <Text variant="caption" color="textMuted">
            {t('interview.invitation')}
          </Text>
          <Text
            variant="bodyStrong"
            color={isOutdated ? 'textMuted' : 'text'}
            style={isOutdated && styles.outdatedTime}
          >
            {formatInterviewTime(interview, t)}
          </Text>
        </View>
      </View>
      {!isOutdated && interview.location !== '' && (
        <IconText icon="location-outline" text={interview.location} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  outdatedTime: { textDecorationLine: 'line-through' },
});
