CREATE TABLE `sign_in_links` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`email_hmac` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sign_in_links_email` ON `sign_in_links` (`email_hmac`);--> statement-breakpoint
CREATE TABLE `verified_requests` (
	`request_hmac` text PRIMARY KEY NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `orphaned_blocks` (
	`blocker_id` text NOT NULL,
	`target_id` text NOT NULL,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`blocker_id`, `target_id`),
	FOREIGN KEY (`blocker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `mail_failures` (
	`id` integer PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`code` text,
	`response_code` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `mail_failures_type` ON `mail_failures` (`type`);--> statement-breakpoint
CREATE INDEX `mail_failures_created` ON `mail_failures` (`created_at`);--> statement-breakpoint
ALTER TABLE `sign_in_failures` ADD `code_hmac` text;--> statement-breakpoint
ALTER TABLE `users` ADD `notify_by_email` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `follow_history` ADD `has_been_mutual` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `target_mailbox_hmac` text;--> statement-breakpoint
ALTER TABLE `mail_outbox` ADD `created_at` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE `mail_outbox` ADD `attachments` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `mail_outbox` ADD `required_setting` text;--> statement-breakpoint
ALTER TABLE `mail_outbox` ADD `mentioned_user_ids` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `notifications` ADD `changed_fields` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `room_description` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `room_bills` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `room_deposit` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `room_min_stay_months` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `room_housemate_count` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `is_room_furnished` integer;--> statement-breakpoint
ALTER TABLE `profiles` ADD `room_area_label` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `gender` text;--> statement-breakpoint
ALTER TABLE `profiles` ADD `accepted_genders` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `profiles` ADD `requires_non_smoker` integer DEFAULT false NOT NULL;