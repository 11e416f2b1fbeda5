import { View } from 'react-native';

import type { Application } from '../../api/schema';
import { createStylesHook } from '../../hooks/useColors';
import { isApplicationPending } from '../../lib/applicationProgress';
import { HEIGHT, RADIUS, SPACING } from '../../theme';
import { MessageApplicantButton } from '../chat/MessageButtons';
import { ApplicantInterviewRow } from '../interview/ApplicantInterview';
import { BadgeGroup, Card, Chevron, Icon, Skeleton, SummarySkeleton, Text, Touchable } from '../ui';
import { ApplicantSummary } from './ApplicantSummary';
import { StageButtons, type StageControlProps } from './StageButtons';

interface ApplicantCardProps {
  application: Application;
  stageControl: StageControlProps;
  /** For a list that spans several jobs. */
  isJobShown?: boolean;
  onPress: () => void;
}

export function ApplicantCard({
  application,
  stageControl,
  isJobShown = false,
  onPress,
}: ApplicantCardProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.summary}>
        {isJobShown && (
          <Text variant="label" color="textMuted" numberOfLines={1}>
            {application.job.title}
          </Text>
        )}
        <ApplicantSummary application={application} trailing={<Chevron />} />
      </Touchable>
      {isApplicationPending(application) && (
        <View style={styles.buttons}>
          <ApplicantInterviewRow
            application={application}
            onSchedule={() => stageControl.onStageSelect('interview')}
          />
          <StageButtons {...stageControl} size="small">
            <MessageApplicantButton application={application} variant="icon" />
          </StageButtons>
        </View>
      )}
      {application.status === 'hired' && application.seeker_name !== undefined && (
        <View style={styles.buttons}>
          <MessageApplicantButton application={application} variant="labeled" />
        </View>
      )}
    </Card>
  );
}

interface SelectableApplicantCardProps {
  application: Application;
  isSelected: boolean;
  onToggle: () => void;
}

export function SelectableApplicantCard({
  application,
  isSelected,
  onToggle,
}: SelectableApplicantCardProps): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card isPadded={false} style={isSelected && styles.selected}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={onToggle}
        style={styles.summary}
      >
        <ApplicantSummary
          application={application}
          trailing={
            <Icon
              name={isSelected ? 'checkbox' : 'square-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          }
        />
      </Touchable>
    </Card>
  );
}

export function ApplicantCardSkeleton(): React.JSX.Element {
  const styles = useStyles();
  return (
    <Card>
      <SummarySkeleton imageRadius={RADIUS.round} />
      <Skeleton width="75%" height={10} />
      <BadgeGroup>
        <Skeleton width={104} height={HEIGHT.badge} />
        <Skeleton width={88} height={HEIGHT.badge} />
      </BadgeGroup>
      <View style={styles.skeletonButtons}>
        <Skeleton width={80} height={HEIGHT.touchTarget} radius={RADIUS.input} />
        <Skeleton width={HEIGHT.touchTarget} height={HEIGHT.touchTarget} radius={RADIUS.input} />
        <View style={styles.skeletonMainButton}>
          <Skeleton height={HEIGHT.touchTarget} radius={RADIUS.input} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  summary: { gap: SPACING.sm, padding: SPACING.card },
  buttons: { gap: SPACING.md, paddingHorizontal: SPACING.card, paddingBottom: SPACING.card },
  selected: { borderColor: colors.accent },
  skeletonButtons: { flexDirection: 'row', gap: SPACING.sm },
  skeletonMainButton: { flex: 1 },
}));
