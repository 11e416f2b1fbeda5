-- name: HasBlockBetween :one
SELECT EXISTS (
  SELECT FROM blocks
  WHERE (blocker_id = @first_user_id AND blocked_id = @second_user_id)
     OR (blocker_id = @second_user_id AND blocked_id = @first_user_id)
);

-- name: ListExcludedCompanyIDs :many
-- The companies whose jobs the user never discovers: their own, and those whose owner they blocked.
SELECT id FROM companies
WHERE owner_id = ANY (ARRAY(SELECT blocked_id FROM blocks WHERE blocker_id = @user_id) || @user_id::uuid);

-- name: GetKnownIdentity :one
-- How viewer_id knows user_id. Returns no row for a stranger.
SELECT name::text, is_company::boolean FROM (
  SELECT 1 AS priority, applications.cv_snapshot->>'full_name' AS name, false AS is_company
  FROM applications JOIN companies ON companies.id = applications.company_id
  WHERE applications.seeker_id = @user_id AND companies.owner_id = @viewer_id
  UNION ALL
  SELECT 2, coalesce(seeker_profiles.full_name, ''), false
  FROM conversations LEFT JOIN seeker_profiles ON seeker_profiles.user_id = conversations.seeker_id
  WHERE conversations.seeker_id = @user_id AND conversations.employer_id = @viewer_id
  UNION ALL
  SELECT 3, companies.name, true FROM companies
  WHERE companies.owner_id = @user_id
    AND EXISTS (SELECT FROM jobs WHERE jobs.company_id = companies.id AND jobs.published_at IS NOT NULL)
) AS identities
WHERE EXISTS (SELECT FROM users WHERE users.id = @user_id AND users.deleted_at IS NULL)
ORDER BY priority LIMIT 1;

-- name: CreateBlock :exec
INSERT INTO blocks (blocker_id, blocked_id, blocked_name, is_company, created_at)
VALUES (@blocker_id, @blocked_id, @blocked_name, @is_company, @created_at)
ON CONFLICT DO NOTHING;

-- name: DeleteBlock :exec
DELETE FROM blocks WHERE blocker_id = @blocker_id AND blocked_id = @blocked_id;

-- name: ListBlocks :many
SELECT * FROM blocks
WHERE blocker_id = @blocker_id AND (created_at, blocked_id) < (@cursor_time::timestamptz, @cursor_id::uuid)
ORDER BY created_at DESC, blocked_id DESC
LIMIT @row_limit::int;
