ALTER TABLE `privacy_settings` ADD `pause_reason` text;--> statement-breakpoint
ALTER TABLE `privacy_settings` ADD `auto_pause_at` integer;--> statement-breakpoint
CREATE INDEX `profiles_move_in_to` ON `profiles` (`move_in_to`,`user_id`);