-- profile_changes feeds the candidate index, so that it also follows edits made in the console.
CREATE TRIGGER users_update_logs_change AFTER UPDATE OF is_banned, deleted ON users
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (NEW.id);
END;
--> statement-breakpoint
CREATE TRIGGER users_delete_logs_change AFTER DELETE ON users
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (OLD.id);
END;
--> statement-breakpoint
CREATE TRIGGER profiles_insert_logs_change AFTER INSERT ON profiles
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (NEW.user_id);
END;
--> statement-breakpoint
CREATE TRIGGER profiles_update_logs_change AFTER UPDATE ON profiles
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (NEW.user_id);
END;
--> statement-breakpoint
CREATE TRIGGER profiles_delete_logs_change AFTER DELETE ON profiles
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (OLD.user_id);
END;
--> statement-breakpoint
CREATE TRIGGER search_areas_update_logs_change AFTER UPDATE ON search_areas
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (NEW.user_id);
END;
--> statement-breakpoint
CREATE TRIGGER privacy_settings_update_logs_change AFTER UPDATE ON privacy_settings
BEGIN
  INSERT INTO profile_changes (user_id) VALUES (NEW.user_id);
END;
--> statement-breakpoint
CREATE TRIGGER neighborhood_labels_update_logs_change AFTER UPDATE ON neighborhood_labels
BEGIN
  INSERT INTO profile_changes (user_id) SELECT user_id FROM search_areas WHERE geohash5 = NEW.geohash5;
END;
--> statement-breakpoint
CREATE TRIGGER neighborhood_labels_insert_logs_change AFTER INSERT ON neighborhood_labels
BEGIN
  INSERT INTO profile_changes (user_id) SELECT user_id FROM search_areas WHERE geohash5 = NEW.geohash5;
END;
--> statement-breakpoint
CREATE TRIGGER neighborhood_labels_delete_logs_change AFTER DELETE ON neighborhood_labels
BEGIN
  INSERT INTO profile_changes (user_id) SELECT user_id FROM search_areas WHERE geohash5 = OLD.geohash5;
END;
--> statement-breakpoint
-- The console has foreign keys off, so deleting a user there would leave the user's other rows.
CREATE TRIGGER users_delete_requires_purge BEFORE DELETE ON users
WHEN OLD.email IS NOT NULL
BEGIN
  SELECT RAISE(ABORT, 'Set deleted = 1 instead: the server then frees the seats and purges every row');
END;
--> statement-breakpoint
-- A new ban is enforced again and starts a new reversal period.
CREATE TRIGGER users_ban_change_clears_banned_at AFTER UPDATE OF is_banned ON users
WHEN NEW.is_banned <> OLD.is_banned
BEGIN
  UPDATE users SET banned_at = NULL WHERE id = NEW.id;
END;
--> statement-breakpoint
-- The join on email_hmac also finds a target who deleted the account and signed up again.
CREATE VIEW open_reports AS
SELECT
  reports.id,
  datetime(reports.created_at / 1000, 'unixepoch') AS created_at_utc,
  reporter.email AS reporter_email,
  target.email AS target_email,
  profiles.first_name AS target_first_name,
  target.is_banned AS target_is_banned,
  reports.reason,
  reports.target_email_hmac
FROM reports
LEFT JOIN users AS reporter ON reporter.id = reports.reporter_id
LEFT JOIN users AS target ON target.email_hmac = reports.target_email_hmac AND target.deleted = 0
LEFT JOIN profiles ON profiles.user_id = target.id
WHERE reports.closed_at IS NULL
ORDER BY reports.created_at;
