-- name: LockOwnedUploads :many
-- The lock keeps the uploads from being deleted as unattached before the transaction attaches them.
SELECT * FROM uploads
WHERE owner_id = @owner_id AND key = ANY (@keys::text[])
ORDER BY array_position(@keys::text[], key)
FOR KEY SHARE;

-- name: GetUploadByClientID :one
SELECT * FROM uploads WHERE owner_id = @owner_id AND client_id = @client_id;

-- name: CountRecentUploads :one
SELECT count(*)::int FROM uploads WHERE owner_id = @owner_id AND created_at >= @since;

-- name: CreateUpload :exec
-- Cancels the deletion of the key's files, unless a concurrent request stored the same client_id first.
WITH created AS (
  INSERT INTO uploads (key, owner_id, client_id, kind, duration_s, created_at)
  VALUES (@key, @owner_id, @client_id, @kind, @duration_s, @created_at)
  ON CONFLICT (owner_id, client_id) DO NOTHING
  RETURNING uploads.key
)
DELETE FROM file_deletions WHERE file_deletions.key IN (SELECT created.key FROM created);

-- name: GetUploadAccess :one
SELECT
  (
    EXISTS (
      SELECT FROM job_media JOIN jobs ON jobs.id = job_media.job_id
      WHERE job_media.key = uploads.key AND jobs.state IN ('open', 'closed')
    )
    OR EXISTS (
      SELECT FROM companies
      WHERE companies.owner_id = uploads.owner_id AND uploads.key IN (companies.logo_key, companies.cover_key)
        AND users.suspended_at IS NULL
    )
  )::boolean AS is_public,
  (
    uploads.owner_id = @viewer_id
    OR EXISTS (
      SELECT FROM applications JOIN companies ON companies.id = applications.company_id
      WHERE applications.cv_photo_key = uploads.key
        AND applications.withdrawn_at IS NULL
        AND companies.owner_id = @viewer_id
    )
    OR EXISTS (
      SELECT FROM seeker_profiles JOIN conversations ON conversations.seeker_id = seeker_profiles.user_id
      WHERE seeker_profiles.photo_key = uploads.key AND conversations.employer_id = @viewer_id
    )
  )::boolean AS has_private_access
FROM uploads JOIN users ON users.id = uploads.owner_id
WHERE uploads.key = @key AND users.deleted_at IS NULL;

-- name: HasUpload :one
SELECT EXISTS (
  SELECT FROM uploads JOIN users ON users.id = uploads.owner_id
  WHERE uploads.key = @key AND users.deleted_at IS NULL
);

-- name: DeleteUnusedUploads :execrows
-- SKIP LOCKED passes over an upload that a transaction is attaching.
WITH deleted AS (
  DELETE FROM uploads WHERE uploads.key IN (
    SELECT unused.key FROM uploads AS unused JOIN users ON users.id = unused.owner_id
    WHERE (unused.created_at <= @created_before OR users.deleted_at IS NOT NULL)
      AND NOT EXISTS (SELECT FROM job_media WHERE job_media.key = unused.key)
      AND NOT EXISTS (SELECT FROM companies WHERE companies.logo_key = unused.key)
      AND NOT EXISTS (SELECT FROM companies WHERE companies.cover_key = unused.key)
      AND NOT EXISTS (SELECT FROM seeker_profiles WHERE seeker_profiles.photo_key = unused.key)
      AND NOT EXISTS (SELECT FROM applications WHERE applications.cv_photo_key = unused.key)
    LIMIT sqlc.arg(batch_size)::int
    FOR UPDATE OF unused SKIP LOCKED
  )
  RETURNING uploads.key
)
INSERT INTO file_deletions (key, due_at) SELECT deleted.key, sqlc.arg(now)::timestamptz FROM deleted;

-- name: ScheduleFileDeletion :exec
INSERT INTO file_deletions (key, due_at) VALUES (@key, @due_at);

-- name: ClaimFileDeletions :many
-- Postpones the rows to retry_at, so other replicas skip them and a failed deletion is repeated.
UPDATE file_deletions SET due_at = @retry_at
WHERE file_deletions.key IN (
  SELECT due.key FROM file_deletions AS due WHERE due.due_at <= @now
  LIMIT sqlc.arg(batch_size)::int
  FOR UPDATE SKIP LOCKED
)
RETURNING file_deletions.key;

-- name: CompleteFileDeletion :exec
DELETE FROM file_deletions WHERE key = @key;
