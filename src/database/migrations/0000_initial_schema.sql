CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`number` text GENERATED ALWAYS AS (json_extract(data, '$.number')) VIRTUAL,
	`client_id` text GENERATED ALWAYS AS (json_extract(data, '$.clientId')) VIRTUAL NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) VIRTUAL NOT NULL,
	`issued_at` text GENERATED ALWAYS AS (json_extract(data, '$.issuedAt')) VIRTUAL NOT NULL,
	`total_cents` integer GENERATED ALWAYS AS (json_extract(data, '$.totalCents')) VIRTUAL NOT NULL
);

CREATE INDEX `invoices_unsynced` ON `invoices` (`updated_at`) WHERE "invoices"."sync_state" <> 'synced';
CREATE INDEX `invoices_by_number` ON `invoices` (`number`);
CREATE INDEX `invoices_by_client` ON `invoices` (`client_id`,`issued_at`);
CREATE INDEX `invoices_by_job` ON `invoices` (`job_id`);
CREATE TABLE `payments` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`invoice_id` text GENERATED ALWAYS AS (json_extract(data, '$.invoiceId')) VIRTUAL,
	`quote_id` text GENERATED ALWAYS AS (json_extract(data, '$.quoteId')) VIRTUAL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL NOT NULL,
	`amount_cents` integer GENERATED ALWAYS AS (json_extract(data, '$.amountCents')) VIRTUAL NOT NULL
);

CREATE INDEX `payments_unsynced` ON `payments` (`updated_at`) WHERE "payments"."sync_state" <> 'synced';
CREATE INDEX `payments_by_invoice` ON `payments` (`invoice_id`);
CREATE INDEX `payments_by_quote` ON `payments` (`quote_id`) WHERE "payments"."quote_id" is not null;
CREATE TABLE `clients` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`type` text GENERATED ALWAYS AS (json_extract(data, '$.type')) VIRTUAL NOT NULL,
	`archived_at` text GENERATED ALWAYS AS (json_extract(data, '$.archivedAt')) VIRTUAL
);

CREATE INDEX `clients_unsynced` ON `clients` (`updated_at`) WHERE "clients"."sync_state" <> 'synced';
CREATE TABLE `conflict_resolutions` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`conflict_id` text GENERATED ALWAYS AS (json_extract(data, '$.conflictId')) VIRTUAL NOT NULL
);

CREATE INDEX `conflict_resolutions_unsynced` ON `conflict_resolutions` (`updated_at`) WHERE "conflict_resolutions"."sync_state" <> 'synced';
CREATE INDEX `conflict_resolutions_by_conflict` ON `conflict_resolutions` (`conflict_id`);
CREATE TABLE `sync_conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`record_entity` text GENERATED ALWAYS AS (json_extract(data, '$.entity')) VIRTUAL NOT NULL,
	`record_id` text GENERATED ALWAYS AS (json_extract(data, '$.id')) VIRTUAL NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.data.jobId')) VIRTUAL
);

CREATE INDEX `sync_conflicts_unsynced` ON `sync_conflicts` (`updated_at`) WHERE "sync_conflicts"."sync_state" <> 'synced';
CREATE INDEX `sync_conflicts_by_record` ON `sync_conflicts` (`record_id`);
CREATE INDEX `sync_conflicts_by_job` ON `sync_conflicts` (`job_id`);
CREATE TABLE `job_vehicles` (
	`job_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	PRIMARY KEY(`job_id`, `vehicle_id`)
);

CREATE INDEX `job_vehicles_by_vehicle` ON `job_vehicles` (`vehicle_id`);
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`client_id` text GENERATED ALWAYS AS (json_extract(data, '$.clientId')) VIRTUAL NOT NULL,
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) VIRTUAL NOT NULL,
	`type` text GENERATED ALWAYS AS (json_extract(data, '$.type')) VIRTUAL NOT NULL,
	`scheduled_at` text GENERATED ALWAYS AS (json_extract(data, '$.scheduledAt')) VIRTUAL,
	`completed_at` text GENERATED ALWAYS AS (json_extract(data, '$.completedAt')) VIRTUAL,
	`sort_at` text GENERATED ALWAYS AS (coalesce(scheduled_at, created_at)) VIRTUAL NOT NULL
);

CREATE INDEX `jobs_unsynced` ON `jobs` (`updated_at`) WHERE "jobs"."sync_state" <> 'synced';
CREATE INDEX `jobs_by_scheduled_at` ON `jobs` (`scheduled_at`);
CREATE INDEX `jobs_by_sort_at` ON `jobs` (`sort_at`);
CREATE INDEX `jobs_by_status` ON `jobs` (`status`,`sort_at`);
CREATE INDEX `jobs_by_client` ON `jobs` (`client_id`,`sort_at`);
CREATE TABLE `search_entries` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`client_id` text NOT NULL,
	`type` text,
	`status` text,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);

CREATE INDEX `search_entries_by_sort_key` ON `search_entries` (`entity`,`sort_key`,`record_id`,`status`,`type`,`client_id`,`search_text`);
CREATE INDEX `search_entries_by_client` ON `search_entries` (`client_id`,`entity`,`sort_key`,`record_id`);
CREATE TABLE `business_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL
);

CREATE INDEX `business_settings_unsynced` ON `business_settings` (`updated_at`) WHERE "business_settings"."sync_state" <> 'synced';
CREATE TABLE `document_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL
);

CREATE INDEX `document_settings_unsynced` ON `document_settings` (`updated_at`) WHERE "document_settings"."sync_state" <> 'synced';
CREATE TABLE `numbering_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL
);

CREATE INDEX `numbering_settings_unsynced` ON `numbering_settings` (`updated_at`) WHERE "numbering_settings"."sync_state" <> 'synced';
CREATE TABLE `pricing_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL
);

CREATE INDEX `pricing_settings_unsynced` ON `pricing_settings` (`updated_at`) WHERE "pricing_settings"."sync_state" <> 'synced';
CREATE TABLE `tax_settings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL
);

CREATE INDEX `tax_settings_unsynced` ON `tax_settings` (`updated_at`) WHERE "tax_settings"."sync_state" <> 'synced';
CREATE TABLE `number_blocks` (
	`kind` text NOT NULL,
	`next_number` integer NOT NULL,
	`last_number` integer NOT NULL,
	PRIMARY KEY(`kind`, `last_number`)
);

CREATE TABLE `sync_checkpoint` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_synced_at` text
);

CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`client_id` text GENERATED ALWAYS AS (json_extract(data, '$.clientId')) VIRTUAL NOT NULL
);

CREATE INDEX `vehicles_unsynced` ON `vehicles` (`updated_at`) WHERE "vehicles"."sync_state" <> 'synced';
CREATE INDEX `vehicles_by_client` ON `vehicles` (`client_id`);