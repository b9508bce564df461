CREATE TABLE `duplicate_keys` (
	`entity` text NOT NULL,
	`key` text NOT NULL,
	`record_id` text NOT NULL,
	PRIMARY KEY(`entity`, `key`)
);

CREATE TABLE `planned_records` (
	`id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`row_number` integer NOT NULL,
	`data` text NOT NULL
);

CREATE TABLE `planned_rows` (
	`row_number` integer PRIMARY KEY NOT NULL,
	`status_index` integer NOT NULL,
	`data` text NOT NULL
);

CREATE INDEX `planned_rows_status` ON `planned_rows` (`status_index`);