CREATE TABLE `room_photos` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `room_photos_user` ON `room_photos` (`user_id`,`sort_order`);--> statement-breakpoint
ALTER TABLE `events` ADD `chosen_label` text;--> statement-breakpoint
ALTER TABLE `neighborhood_labels` ADD `is_corrected` integer;--> statement-breakpoint
ALTER TABLE `search_areas` ADD `chosen_label` text;