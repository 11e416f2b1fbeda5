import type { TFunction } from 'i18next';

import type { Conversation, ReportTargetKind } from '../api/schema';
import { formatCounterpartName, getChatHeading } from './chat';

export interface BlockTarget {
  userId: string;
  name: string;
  isCompany: boolean;
}

export interface ReportTarget {
  kind: ReportTargetKind;
  id: string;
  /** The job's title or the message's body. */
  text: string;
  author: BlockTarget;
  canBlockAuthor: boolean;
}

export function getCounterpartTarget(conversation: Conversation, t: TFunction): BlockTarget {
  const heading = getChatHeading(conversation);
  return {
    userId: conversation.counterpart.user_id,
    name: formatCounterpartName(heading, t),
    isCompany: heading.isCompany,
  };
}

export function canBlockCounterpart({ counterpart, state }: Conversation): boolean {
  return !counterpart.is_deleted && state !== 'blocked_by_caller';
}

export function getMessageTarget(
  message: { id: string; body: string },
  conversation: Conversation,
  t: TFunction,
): ReportTarget {
  return {
    kind: 'message',
    id: message.id,
    text: message.body,
    author: getCounterpartTarget(conversation, t),
    canBlockAuthor: canBlockCounterpart(conversation),
  };
}
