CREATE TABLE `guests` (
	`user_id` text PRIMARY KEY NOT NULL,
	`first_name` text,
	`role` text NOT NULL,
	`walk_in_event_id` text,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`walk_in_event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `guests_walk_in_event` ON `guests` (`walk_in_event_id`);--> statement-breakpoint
CREATE TABLE `pairing_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`event_id` text NOT NULL,
	`input_hmac` text,
	`is_sent_to_host` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pairing_plans_event` ON `pairing_plans` (`event_id`);--> statement-breakpoint
CREATE TABLE `planned_assignments` (
	`plan_id` text NOT NULL,
	`round_number` integer NOT NULL,
	`user_id` text NOT NULL,
	`table_number` integer,
	FOREIGN KEY (`plan_id`) REFERENCES `pairing_plans`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `planned_assignments_table` ON `planned_assignments` (`plan_id`,`round_number`,`table_number`);--> statement-breakpoint
CREATE INDEX `planned_assignments_user` ON `planned_assignments` (`user_id`);--> statement-breakpoint
ALTER TABLE `rsvps` ADD `waitlisted_at` integer;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `door_requested_at` integer;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `attendance_changed_at` integer;--> statement-breakpoint
ALTER TABLE `rsvps` ADD `removed_at` integer;--> statement-breakpoint
ALTER TABLE `rounds` ADD `plan_id` text;