import { getChatKey } from '../lib/chat';
import type { MessageCache } from '../realtime/MessageCache';
import type { SocketClient } from '../realtime/SocketClient';
import type { MessagePayload, OutboxSender } from './types';

export function createMessageSender(
  socket: SocketClient,
  messageCache: MessageCache,
): OutboxSender<MessagePayload> {
  return {
    getDeduplicationKey: ({ messageId }) => messageId,
    getOrderingKey: getChatKey,
    async sendPayload(payload) {
      const message = await socket.sendMessage({
        type: 'message:send',
        id: payload.messageId,
        job_id: payload.jobId,
        seeker_id: payload.seekerId,
        body: payload.body,
      });
      await messageCache.addMessage(getChatKey(payload), message);
    },
  };
}
