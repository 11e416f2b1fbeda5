import { FakeChatServer } from '../../dev/testing/fakeChatServer';
import { buildPage } from '../../dev/testing/fixtures';
import type { Conversation } from '../api/schema';
import { updateCachedConversation } from './conversationCache';
import { listCachedItems } from './listCache';
import { createQueryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const SEEKER_INBOX_KEY = [...queryKeys.inbox, 'seeker'];

function buildConversation(id: string, lastMessageTime: string): Conversation {
  return {
    ...new FakeChatServer().conversation,
    id,
    job_id: id,
    seeker_id: 'seeker',
    last_message: {
      id: lastMessageTime,
      conversation_id: id,
      sequence_number: 1,
      sender_id: 'employer',
      kind: 'text',
      body: 'Hello',
      is_hidden: false,
      sent_at: `2027-01-09T${lastMessageTime}:00Z`,
    },
  };
}

/** Applies `conversation` to a seeker's inbox of two pages, and returns the resulting ids. */
function listIdsAfterUpdate(conversation: Conversation) {
  const queryClient = createQueryClient();
  const pages = [
    buildPage([buildConversation('first', '10:00')], 'cursor'),
    buildPage([buildConversation('second', '09:00')]),
  ];
  queryClient.setQueryData(SEEKER_INBOX_KEY, { pages, pageParams: [undefined, 'cursor'] });
  updateCachedConversation(queryClient, conversation);
  return listCachedItems<Conversation>(queryClient, SEEKER_INBOX_KEY).map(({ id }) => id);
}

it('moves a conversation with a new message to the top of the inbox', () => {
  expect(listIdsAfterUpdate(buildConversation('second', '11:00'))).toEqual(['second', 'first']);
});

it('keeps the order when the last message is unchanged', () => {
  expect(listIdsAfterUpdate(buildConversation('second', '09:00'))).toEqual(['first', 'second']);
});

it('leaves a conversation of the other role out of the inbox', () => {
  const actual = listIdsAfterUpdate({ ...buildConversation('third', '11:00'), role: 'employer' });

  expect(actual).toEqual(['first', 'second']);
});
