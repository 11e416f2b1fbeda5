-- name: LockOwnedUploads :many
-- The lock keeps the uploads from being deleted as unattached before the transaction attaches them.
SELECT * FROM uploads
WHERE owner_id = @owner_id AND key = ANY (@keys::text[])
ORDER BY array_position(@keys::text[], key)
FOR KEY SHARE;
