ALTER TABLE `events` ADD `public_code` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `events` ADD `is_host_name_public` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `mail_due_at` integer;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `earliest_mail_at` integer;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `mail_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `has_stale_calendar_entry` integer DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX `rsvps_mail_due` ON `rsvps` (`mail_due_at`) WHERE mail_due_at IS NOT NULL;