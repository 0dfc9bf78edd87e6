CREATE TABLE `conversation_members` (
	`user_id` text NOT NULL,
	`other_user_id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`last_sequence` integer DEFAULT 0 NOT NULL,
	`last_message_at` integer DEFAULT 0 NOT NULL,
	`read_sequence` integer DEFAULT 0 NOT NULL,
	`unread_count` integer DEFAULT 0 NOT NULL,
	`unread_mail_due_at` integer,
	`is_unread_mail_sent` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`user_id`, `other_user_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`other_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `conversation_members_other_user` ON `conversation_members` (`other_user_id`);--> statement-breakpoint
CREATE INDEX `conversation_members_unread_mail` ON `conversation_members` (`unread_mail_due_at`) WHERE unread_mail_due_at IS NOT NULL;--> statement-breakpoint
CREATE TABLE `ended_conversations` (
	`user_id` text NOT NULL,
	`conversation_id` text NOT NULL,
	`other_user_id` text,
	`other_user_id_hash` text NOT NULL,
	`other_email_hmac` text NOT NULL,
	`other_mailbox_hmac` text,
	`messages` text NOT NULL,
	`is_listed` integer DEFAULT true NOT NULL,
	`ended_at` integer NOT NULL,
	PRIMARY KEY(`user_id`, `conversation_id`),
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`other_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `ended_conversations_other_user` ON `ended_conversations` (`other_user_id`);--> statement-breakpoint
CREATE INDEX `ended_conversations_ended` ON `ended_conversations` (`ended_at`);--> statement-breakpoint
CREATE TABLE `messages` (
	`conversation_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`id` text NOT NULL,
	`sender_id` text NOT NULL,
	`text` text NOT NULL,
	`viewing_id` text,
	`viewing_action` text,
	`created_at` integer NOT NULL,
	PRIMARY KEY(`conversation_id`, `sequence`),
	FOREIGN KEY (`sender_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_client_id` ON `messages` (`conversation_id`,`id`);--> statement-breakpoint
CREATE INDEX `messages_sender` ON `messages` (`sender_id`);--> statement-breakpoint
CREATE TABLE `viewings` (
	`id` text PRIMARY KEY NOT NULL,
	`suggester_id` text NOT NULL,
	`invitee_id` text NOT NULL,
	`state` text NOT NULL,
	`starts_at` integer NOT NULL,
	`time_zone` text NOT NULL,
	`address` text,
	`video_url` text,
	`is_meet_up` integer DEFAULT false NOT NULL,
	`reminder_due_at` integer,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`suggester_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`invitee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `viewings_suggester` ON `viewings` (`suggester_id`,`invitee_id`);--> statement-breakpoint
CREATE INDEX `viewings_invitee` ON `viewings` (`invitee_id`);--> statement-breakpoint
CREATE INDEX `viewings_reminder` ON `viewings` (`reminder_due_at`) WHERE reminder_due_at IS NOT NULL;--> statement-breakpoint
ALTER TABLE `users` ADD `notify_new_message` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `reports` ADD `messages` text;--> statement-breakpoint
ALTER TABLE `notifications` ADD `viewing_time` text;