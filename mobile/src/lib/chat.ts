import type { TFunction } from 'i18next';

import type { Conversation, Role } from '../api/schema';
import { formatDay, formatShortDate, formatTime } from './dateFormat';
import { capitalizeText } from './text';
import { countCalendarDays, type Instant } from './timeZone';

export const MAX_MESSAGE_LENGTH = 2000;

/** Identifies a conversation, also before the server knows it. */
export interface ChatAddress {
  jobId: string;
  seekerId: string;
}

/** What the inbox and the chat's header show about a conversation. */
export interface ChatHeading {
  name?: string;
  imageKey?: string;
  /** Absent while the job is hidden. */
  jobTitle?: string;
  isCompany: boolean;
  isDeleted?: boolean;
}

export function getChatKey({ jobId, seekerId }: ChatAddress): string {
  return `${jobId}:${seekerId}`;
}

/** The role in whose inbox `userId` finds the chat. */
export function getChatRole({ seekerId }: ChatAddress, userId: string): Role {
  return seekerId === userId ? 'seeker' : 'employer';
}

export function getChatAddress(conversation: Conversation): ChatAddress {
  return { jobId: conversation.job_id, seekerId: conversation.seeker_id };
}

export function getChatHeading({ counterpart, job_title, role }: Conversation): ChatHeading {
  return {
    name: counterpart.name,
    imageKey: counterpart.image_key,
    jobTitle: job_title,
    isCompany: role === 'seeker',
    isDeleted: counterpart.is_deleted,
  };
}

export function formatCounterpartName(heading: ChatHeading, t: TFunction): string {
  return heading.name ?? t(heading.isDeleted ? 'terms.deletedUser' : 'chat.unnamedSeeker');
}

/** "09:32", "Yesterday" or "4 Jan". */
export function formatInboxTime(instant: Instant, t: TFunction, now: Instant = Date.now()): string {
  const dayCount = countCalendarDays(instant, now);
  if (dayCount <= 0) {
    return formatTime(instant);
  }
  return dayCount === 1
    ? capitalizeText(formatDay(instant, t, now))
    : formatShortDate(instant, t, now);
}
