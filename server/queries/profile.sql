-- name: GetSeekerProfile :one
SELECT * FROM seeker_profiles WHERE user_id = @user_id;

-- name: UpsertSeekerProfile :exec
INSERT INTO seeker_profiles (
  user_id, full_name, birth_year, city_id, photo_key, skills, desired_trades, desired_types, min_pay_all
) VALUES (
  @user_id, @full_name, @birth_year, @city_id, @photo_key, @skills, @desired_trades, @desired_types, @min_pay_all
)
ON CONFLICT (user_id) DO UPDATE
SET full_name = excluded.full_name, birth_year = excluded.birth_year, city_id = excluded.city_id,
    photo_key = excluded.photo_key, skills = excluded.skills, desired_trades = excluded.desired_trades,
    desired_types = excluded.desired_types, min_pay_all = excluded.min_pay_all;

-- name: ListExperiences :many
SELECT * FROM experiences WHERE user_id = @user_id ORDER BY end_month IS NULL DESC, start_month DESC, sort_order;

-- name: DeleteExperiences :exec
DELETE FROM experiences WHERE user_id = @user_id;

-- name: CreateExperiences :copyfrom
INSERT INTO experiences (user_id, sort_order, title, employer, start_month, end_month)
VALUES (@user_id, @sort_order, @title, @employer, @start_month, @end_month);

-- name: ListLanguages :many
SELECT * FROM languages WHERE user_id = @user_id ORDER BY level DESC, code;

-- name: DeleteLanguages :exec
DELETE FROM languages WHERE user_id = @user_id;

-- name: CreateLanguages :copyfrom
INSERT INTO languages (user_id, code, level) VALUES (@user_id, @code, @level);
