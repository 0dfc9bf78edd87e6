CREATE TABLE `photo_deletions` (
	`photo_id_hash` text PRIMARY KEY NOT NULL,
	`deleted_at` integer NOT NULL
);
