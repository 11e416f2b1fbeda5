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
