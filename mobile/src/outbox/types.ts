import type { ApiErrorCode } from '../api/ApiError';
import type { FieldError, JobCard, JobInput, TradeId } from '../api/schema';
import type { ChatAddress, ChatHeading } from '../lib/chat';

export type QueuedJobInput = JobInput & { trade_id: TradeId };

export interface ApplicationPayload {
  /** Generated on the device. */
  applicationId: string;
  /** Lets lists show the application before it is sent. */
  job: JobCard;
  note: string;
}

export interface JobPayload {
  /** Generated on the device for a new job. */
  jobId: string;
  /** `media_keys` may hold local keys. Without a photo, the trade selects the cover in lists. */
  input: QueuedJobInput;
  /** When false, a new job becomes a draft and an existing job keeps its state. */
  shouldPublish: boolean;
}

export interface MessagePayload extends ChatAddress {
  /** Generated on the device. */
  messageId: string;
  body: string;
  /** Lets the inbox show a conversation before its first message is sent. */
  heading: ChatHeading;
}

/** The payload of each item kind. Payloads are stored as JSON. */
export interface OutboxPayloads {
  application: ApplicationPayload;
  job: JobPayload;
  message: MessagePayload;
}

export type OutboxKind = keyof OutboxPayloads;

export interface Refusal {
  code: ApiErrorCode;
  fieldErrors: FieldError[];
}

export interface OutboxItem<Kind extends OutboxKind = OutboxKind> {
  id: string;
  kind: Kind;
  orderingKey: string;
  payload: OutboxPayloads[Kind];
  createdAt: string;
  /** A refused item is never sent again, and stays until it is dismissed or replaced. */
  refusal: Refusal | null;
  /** When the rate limit that holds this item back ends. It is not stored. */
  rateLimitEndMs?: number;
}

export type OutboxOutcome =
  | { status: 'sent' }
  | { status: 'waiting' }
  | { status: 'refused'; itemId: string; refusal: Refusal };

export interface OutboxSender<Payload> {
  /** A payload replaces a queued one of the same kind and key, so repeated taps give one item. */
  getDeduplicationKey: (payload: Payload) => string;
  /** Items of the same kind and key are sent in order. Other items never wait for them. */
  getOrderingKey: (payload: Payload) => string;
  /** Whether sending can take minutes, so that `enqueueItem` must not wait for it. */
  isLongRunning?: (payload: Payload) => boolean;
  /**
   * Sends the payload and writes the result to the caches before it resolves. It must be
   * idempotent, since a lost response causes another call. A transient `ApiError` is retried,
   * status 401 stops the outbox, and any other error refuses the item.
   */
  sendPayload: (payload: Payload) => Promise<void>;
}

export type OutboxSenders = { [Kind in OutboxKind]: OutboxSender<OutboxPayloads[Kind]> };
