CREATE TABLE `picks` (
	`event_id` text NOT NULL,
	`picker_id` text NOT NULL,
	`target_id` text NOT NULL,
	`created_at` integer NOT NULL,
	`matched_at` integer,
	PRIMARY KEY(`event_id`, `picker_id`, `target_id`),
	FOREIGN KEY (`event_id`) REFERENCES `events`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`picker_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`target_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `picks_picker` ON `picks` (`picker_id`);--> statement-breakpoint
CREATE INDEX `picks_target` ON `picks` (`target_id`);--> statement-breakpoint
ALTER TABLE `follow_history` ADD `unfollowed_at` integer;