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