-- name: GetConversation :one
SELECT * FROM conversations WHERE id = @id AND @user_id::uuid IN (seeker_id, employer_id);

-- name: AdvanceConversation :one
-- Returns the next sequence number. The row lock makes messages commit in that order.
INSERT INTO conversations (id, job_id, seeker_id, employer_id, creator_id, created_at, last_message_at)
VALUES (@id, @job_id, @seeker_id, @employer_id, @sender_id, @now, @now)
ON CONFLICT (id) DO UPDATE
SET last_sequence_number = conversations.last_sequence_number + 1,
    last_message_at = greatest(conversations.last_message_at, excluded.last_message_at)
RETURNING *;

-- name: CountRecentConversations :one
SELECT count(*)::int FROM conversations WHERE creator_id = @creator_id AND created_at >= @since;

-- name: ListSeekerConversations :many
SELECT * FROM conversations
WHERE seeker_id = @user_id AND (last_message_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY last_message_at DESC, id DESC LIMIT @row_limit::int;

-- name: ListEmployerConversations :many
SELECT * FROM conversations
WHERE employer_id = @user_id AND (last_message_at, id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY last_message_at DESC, id DESC LIMIT @row_limit::int;

-- name: ListConversationDetails :many
-- Describes each (job, seeker) pair that the user is part of, in the given order, whether or not it has a message.
-- LIMIT 1 makes the planner look up each pair by key. Otherwise it expects 1,000 pairs and scans all users.
SELECT details.* FROM generate_subscripts(@job_ids::uuid[], 1) AS pair_index, LATERAL (
  SELECT jobs.id AS job_id, seekers.id AS seeker_id, jobs.title AS job_title, jobs.state AS job_state,
         companies.name AS company_name, companies.logo_key, seeker_profiles.full_name, seeker_profiles.photo_key,
         counterparts.id AS counterpart_id, counterparts.deleted_at AS counterpart_deleted_at,
         applications.id AS application_id, last_messages.id AS last_message_id,
         conversations.closed_at, coalesce(conversations.revision, 0)::int AS revision,
         EXISTS (SELECT FROM blocks WHERE blocker_id = @user_id::uuid AND blocked_id = counterparts.id) AS is_blocked_by_caller,
         EXISTS (SELECT FROM blocks WHERE blocker_id = counterparts.id AND blocked_id = @user_id::uuid) AS is_blocked_by_counterpart,
         (SELECT count(*) FROM messages
          WHERE messages.conversation_id = conversations.id AND messages.sender_id = counterparts.id
            AND messages.read_at IS NULL)::int AS unread_count,
         (SELECT coalesce(max(messages.sequence_number), 0) FROM messages
          WHERE messages.conversation_id = conversations.id AND messages.sender_id <> counterparts.id
            AND messages.read_at IS NOT NULL)::int AS counterpart_read_sequence_number
  FROM jobs
  JOIN users AS seekers ON seekers.id = (@seeker_ids::uuid[])[pair_index]
  JOIN companies ON companies.id = jobs.company_id
  JOIN users AS counterparts ON counterparts.id = CASE WHEN seekers.id = @user_id::uuid THEN companies.owner_id ELSE seekers.id END
  LEFT JOIN seeker_profiles ON seeker_profiles.user_id = seekers.id
  LEFT JOIN applications ON applications.job_id = jobs.id AND applications.seeker_id = seekers.id
  LEFT JOIN conversations ON conversations.job_id = jobs.id AND conversations.seeker_id = seekers.id
  LEFT JOIN messages AS last_messages
    ON last_messages.conversation_id = conversations.id AND last_messages.sequence_number = conversations.last_sequence_number
  WHERE jobs.id = (@job_ids::uuid[])[pair_index] AND @user_id::uuid IN (seekers.id, companies.owner_id)
  LIMIT 1
) AS details
ORDER BY pair_index;

-- name: CountUnreadConversations :one
SELECT count(*) FILTER (WHERE seeker_id = @user_id)::int AS seeker,
       count(*) FILTER (WHERE employer_id = @user_id)::int AS employer
FROM conversations
WHERE (seeker_id = @user_id OR employer_id = @user_id)
  AND EXISTS (SELECT FROM messages WHERE conversation_id = conversations.id AND sender_id <> @user_id AND read_at IS NULL);

-- name: CreateMessage :one
-- Returns no row when the id belongs to another message.
INSERT INTO messages (id, conversation_id, sequence_number, sender_id, kind, body, sent_at)
VALUES (@id, @conversation_id, @sequence_number, @sender_id, @kind, @body, @sent_at)
ON CONFLICT (id) DO NOTHING
RETURNING *;

-- name: GetMessage :one
SELECT * FROM messages WHERE id = @id;

-- name: GetSentMessage :one
SELECT * FROM messages WHERE id = @id AND conversation_id = @conversation_id AND sender_id = @sender_id;

-- name: ListMessagesByID :many
SELECT * FROM messages WHERE id = ANY (@ids::uuid[]);

-- name: ListMessagesInRange :many
SELECT * FROM messages
WHERE conversation_id = @conversation_id AND sequence_number BETWEEN @first_sequence_number AND @last_sequence_number
ORDER BY sequence_number;

-- name: ListRecentMessageTimes :many
SELECT sent_at FROM messages WHERE sender_id = @sender_id AND sent_at > @since ORDER BY sent_at DESC;

-- name: MarkMessagesRead :many
UPDATE messages SET read_at = @now::timestamptz
WHERE conversation_id = @conversation_id AND sender_id <> @reader_id AND read_at IS NULL
  AND sequence_number <= @sequence_number
RETURNING id;

-- name: MarkApplicationAnswered :exec
UPDATE applications SET answered_at = @now::timestamptz
WHERE job_id = @job_id AND seeker_id = @seeker_id AND answered_at IS NULL;

-- name: GetSeekerName :one
-- Returns NULL for a user without a CV.
SELECT seeker_profiles.full_name FROM users LEFT JOIN seeker_profiles ON seeker_profiles.user_id = users.id
WHERE users.id = @user_id;
