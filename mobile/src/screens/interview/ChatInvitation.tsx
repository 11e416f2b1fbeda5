import { useWindowDimensions } from 'react-native';

import type { Conversation, Interview } from '../../api/schema';
import { InterviewCard } from '../../components/interview/InterviewCard';
import { InterviewStatusBadge } from '../../components/interview/InterviewStatusBadge';
import { InterviewAnswer } from './InterviewAnswer';

/** Just under the share of the window that the chat library allows a bubble. */
const WIDTH_RATIO = 0.76;
/** The two answers fit side by side from this width. */
const MIN_WIDTH = 272;
const MAX_WIDTH = 340;

interface ChatInvitationProps {
  interview: Interview;
  conversation: Conversation | undefined;
}

/** An invitation in place of a message bubble. */
export function ChatInvitation({
  interview,
  conversation,
}: ChatInvitationProps): React.JSX.Element {
  const width = useWindowDimensions().width * WIDTH_RATIO;
  const canAnswer = conversation?.role === 'seeker' && conversation.state === 'open';

  return (
    <InterviewCard
      interview={interview}
      style={{ width, minWidth: MIN_WIDTH, maxWidth: MAX_WIDTH }}
    >
      {canAnswer ? (
        <InterviewAnswer interview={interview} />
      ) : (
        <InterviewStatusBadge interview={interview} />
      )}
    </InterviewCard>
  );
}
