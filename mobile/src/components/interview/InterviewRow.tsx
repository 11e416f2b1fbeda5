import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Interview } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { formatInterviewTime } from '../../lib/interview';
import { RADIUS, SPACING } from '../../theme';
import { IconTile, Text } from '../ui';
import { InterviewStatusBadge } from './InterviewStatusBadge';

interface InterviewRowProps {
  interview: Interview;
  isStatusShown: boolean;
  trailing: ReactNode;
}

/** An interview as an inset of an application's card. */
export function InterviewRow({
  interview,
  isStatusShown,
  trailing,
}: InterviewRowProps): React.JSX.Element {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.row}>
      <IconTile icon="calendar" tone="warning" />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{formatInterviewTime(interview, t)}</Text>
        {interview.location !== '' && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {interview.location}
          </Text>
        )}
        {isStatusShown && (
          <View style={styles.status}>
            <InterviewStatusBadge interview={interview} />
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    borderRadius: RADIUS.input,
    backgroundColor: colors.background,
  },
  texts: { flex: 1 },
  status: { marginTop: 6 },
}));
