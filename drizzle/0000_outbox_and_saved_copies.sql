CREATE TABLE `outbox` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`lane` text NOT NULL,
	`kind` text NOT NULL,
	`payload` text NOT NULL,
	`state` text NOT NULL,
	`failures` integer NOT NULL,
	`refusal` text,
	`queued_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE TABLE `saved_items` (
	`list` text NOT NULL,
	`position` integer NOT NULL,
	`body` text NOT NULL,
	PRIMARY KEY(`list`, `position`)
);
--> statement-breakpoint
CREATE TABLE `saved_values` (
	`key` text PRIMARY KEY NOT NULL,
	`body` text NOT NULL
);
