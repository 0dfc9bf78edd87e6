CREATE INDEX `reports_with_messages` ON `reports` (`closed_at`) WHERE messages IS NOT NULL;--> statement-breakpoint
CREATE INDEX `event_takedowns_pending` ON `event_takedowns` (`event_id`) WHERE enforced_at IS NULL;--> statement-breakpoint
CREATE INDEX `guests_named_walk_in` ON `guests` (`walk_in_event_id`) WHERE first_name IS NOT NULL AND walk_in_event_id IS NOT NULL;