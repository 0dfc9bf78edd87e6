UPDATE follow_history SET has_been_mutual = 1
WHERE (follower_id, followee_id) IN (
  SELECT follows.follower_id, follows.followee_id
  FROM follows JOIN follows AS reverse
    ON reverse.follower_id = follows.followee_id AND reverse.followee_id = follows.follower_id
  UNION SELECT user_id, actor_id FROM notifications WHERE type = 'mutual'
  UNION SELECT actor_id, user_id FROM notifications WHERE type = 'mutual'
);

--> statement-breakpoint
UPDATE `mail_outbox` SET `created_at` = `next_attempt_at`;
