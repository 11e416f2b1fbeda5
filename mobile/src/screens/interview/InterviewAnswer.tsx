import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Interview, InterviewAnswer as Answer } from '../../api/schema';
import { InterviewStatusBadge } from '../../components/interview/InterviewStatusBadge';
import { Button } from '../../components/ui';
import { useAnswerInterview } from '../../data/interviews';
import { playSuccessHaptic } from '../../haptics';
import { getDisplayedStatus, listPossibleAnswers } from '../../lib/interview';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';

/** The seeker's answer to an invitation, and the buttons that give or change it. */
export function InterviewAnswer({ interview }: { interview: Interview }): React.JSX.Element {
  const { t } = useTranslation();
  const { mutateAsync, isPending, variables: pendingAnswer } = useAnswerInterview(interview.id);
  const answers = listPossibleAnswers(interview);
  const isAwaitingAnswer = getDisplayedStatus(interview) === 'pending';

  async function sendAnswer(answer: Answer): Promise<void> {
    try {
      await mutateAsync(answer);
      showToast(t(`interview.answered.${answer}`));
      playSuccessHaptic();
    } catch (error) {
      showErrorToast(error);
    }
  }

  return (
    <>
      {!isAwaitingAnswer && <InterviewStatusBadge interview={interview} />}
      {answers.length > 0 && (
        <View style={styles.buttons}>
          {answers.map((answer) => (
            <Button
              key={answer}
              label={t(`interview.answer.${answer}`)}
              size="small"
              variant={isAwaitingAnswer && answer === 'confirmed' ? 'primary' : 'secondary'}
              isSubmitting={isPending && pendingAnswer === answer}
              isDisabled={isPending && pendingAnswer !== answer}
              onPress={() => void sendAnswer(answer)}
              style={styles[answer]}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  declined: { flexGrow: 1 },
  // Its label is shorter, so it takes more of the free space.
  confirmed: { flexGrow: 2 },
});
