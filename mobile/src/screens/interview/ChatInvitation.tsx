import { useWindowDimensions } from 'react-native';

import type { Conversation, Interview } from '../../api/schema';
import { InterviewCard } from '../../components/interview/InterviewCard';
import { InterviewStatusBadge } from '../../components/interview/InterviewStatusBadge';
import { InterviewAnswer } from './InterviewAnswer';

/** Just under the share of the window that the chat library allows a bubble. */
const WIDTH_RATIO = 0.76;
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
  const width = Math.min(useWindowDimensions().width * WIDTH_RATIO, MAX_WIDTH);
  const canAnswer = conversation?.role === 'seeker' && conversation.state === 'open';

  return (
    <InterviewCard interview={interview} style={{ width }}>
      {canAnswer ? (
        <InterviewAnswer interview={interview} />
      ) : (
        <InterviewStatusBadge interview={interview} />
      )}
    </InterviewCard>
  );
}
