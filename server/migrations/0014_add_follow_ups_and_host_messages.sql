CREATE TABLE `event_takedowns` (
	`event_id` text PRIMARY KEY NOT NULL,
	`enforced_at` integer,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `latest_follow_ups` (
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`queued_at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `type`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `scheduled_follow_ups` (
	`user_id` text NOT NULL,
	`type` text NOT NULL,
	`ref_id` text NOT NULL,
	`due_at` integer NOT NULL,
	`expires_at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `type`, `ref_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `scheduled_follow_ups_due` ON `scheduled_follow_ups` (`due_at`);--> statement-breakpoint
CREATE TABLE `sent_recaps` (
	`user_id` text NOT NULL,
	`event_id` text NOT NULL,
	PRIMARY KEY(`user_id`, `event_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sent_recaps_event` ON `sent_recaps` (`event_id`);--> statement-breakpoint
CREATE TABLE `host_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`sender_id` text NOT NULL,
	`text` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `host_messages_event` ON `host_messages` (`event_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `host_messages_sender` ON `host_messages` (`sender_id`);--> statement-breakpoint
ALTER TABLE `reports` ADD `event_id` text;--> statement-breakpoint
ALTER TABLE `reports` ADD `event_text` text;--> statement-breakpoint
ALTER TABLE `mail_outbox` ADD `follow_up` text;