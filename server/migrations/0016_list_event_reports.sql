DROP VIEW open_reports;
--> statement-breakpoint
-- The join on email_hmac also finds a target who deleted the account and signed up again.
CREATE VIEW open_reports AS
SELECT
  reports.id,
  datetime(reports.created_at / 1000, 'unixepoch') AS created_at_utc,
  reporter.email AS reporter_email,
  target.email AS target_email,
  coalesce(profiles.first_name, guests.first_name) AS target_first_name,
  target.is_banned AS target_is_banned,
  reports.reason,
  reports.event_id,
  reports.target_email_hmac,
  guests.walk_in_event_id AS target_walk_in_event_id
FROM reports
LEFT JOIN users AS reporter ON reporter.id = reports.reporter_id
LEFT JOIN users AS target ON target.email_hmac = reports.target_email_hmac AND target.deleted = 0
LEFT JOIN profiles ON profiles.user_id = target.id
LEFT JOIN guests ON guests.user_id = target.id
WHERE reports.closed_at IS NULL
ORDER BY reports.created_at;
