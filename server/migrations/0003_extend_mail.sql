UPDATE `mail_outbox` SET `created_at` = `next_attempt_at`;
