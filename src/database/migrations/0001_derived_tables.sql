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
CREATE TABLE `last_services` (
	`vehicle_id` text NOT NULL,
	`template_id` text NOT NULL,
	`maintenance_record_id` text NOT NULL,
	`start_date` text NOT NULL,
	`start_odometer` integer,
	`driven_miles` integer,
	`reading_date` text,
	`reminder_list` text,
	`sent_at` text,
	`job_id` text,
	PRIMARY KEY(`vehicle_id`, `template_id`)
);

CREATE INDEX `last_services_by_list` ON `last_services` (`reminder_list`,`template_id`,julianday(start_date) desc,`driven_miles`,`reading_date`,`sent_at`,`vehicle_id`);
CREATE INDEX `last_services_by_job` ON `last_services` (`job_id`) WHERE "last_services"."job_id" is not null;
CREATE TABLE `service_intervals` (
	`template_id` text PRIMARY KEY NOT NULL,
	`service` text NOT NULL,
	`interval_days` integer,
	`interval_miles` integer,
	`deleted_at` text
);

DROP TABLE `vehicle_services`;
DROP INDEX `search_entries_by_sort_key`;
ALTER TABLE `search_entries` ADD `vehicle_text` text;
CREATE INDEX `search_entries_by_sort_key` ON `search_entries` (`entity`,`sort_key`,`record_id`,`status`,`type`,`client_id`,`search_text`,`vehicle_text`);
ALTER TABLE `search_entries` DROP COLUMN `own_text`;
CREATE INDEX `revenue_entries_paid_jobs` ON `revenue_entries` (`client_id`,case when job_id is null then invoice_id else job_id end) WHERE basis = 'payment' and part_cents + labor_cents + fee_cents > 0;