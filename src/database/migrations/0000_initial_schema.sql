CREATE TABLE `invoice_quotes` (
	`quote_id` text NOT NULL,
	`invoice_id` text NOT NULL,
	`invoice_created_at` text NOT NULL,
	PRIMARY KEY(`quote_id`, `invoice_id`)
);

CREATE INDEX `invoice_quotes_by_invoice` ON `invoice_quotes` (`invoice_id`);
CREATE TABLE `invoice_summaries` (
	`invoice_id` text PRIMARY KEY NOT NULL,
	`number` text,
	`client_id` text NOT NULL,
	`job_id` text,
	`status` text NOT NULL,
	`is_open` integer NOT NULL,
	`due_at` text NOT NULL,
	`balance_cents` integer NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);

CREATE INDEX `invoice_summaries_by_due_date` ON `invoice_summaries` (`is_open`,`due_at`,`sort_key`,`balance_cents`);
CREATE INDEX `invoice_summaries_by_number` ON `invoice_summaries` (`number`,`status`);
CREATE INDEX `invoice_summaries_by_sort_key` ON `invoice_summaries` (`sort_key`);
CREATE INDEX `invoice_summaries_by_status` ON `invoice_summaries` (`status`,`sort_key`);
CREATE INDEX `invoice_summaries_by_client` ON `invoice_summaries` (`client_id`,`sort_key`,`balance_cents`);
CREATE INDEX `invoice_summaries_by_job` ON `invoice_summaries` (`job_id`,`sort_key`);
CREATE TABLE `revenue_entries` (
	`basis` text NOT NULL,
	`date` text NOT NULL,
	`payment_id` text,
	`invoice_id` text,
	`quote_id` text,
	`client_id` text,
	`job_id` text,
	`tax_rate` text,
	`revenue_cents` integer NOT NULL,
	`tax_cents` integer NOT NULL,
	`exempt_cents` integer NOT NULL,
	`taxable_cents` integer NOT NULL,
	`part_cents` integer NOT NULL,
	`labor_cents` integer NOT NULL,
	`fee_cents` integer NOT NULL,
	`part_cost_cents` integer NOT NULL,
	`labor_cost_cents` integer NOT NULL,
	`fee_cost_cents` integer NOT NULL
);

CREATE INDEX `revenue_entries_by_invoice` ON `revenue_entries` (`invoice_id`);
CREATE INDEX `revenue_entries_by_quote` ON `revenue_entries` (`quote_id`) WHERE "revenue_entries"."quote_id" is not null;
CREATE INDEX `revenue_entries_by_client` ON `revenue_entries` (`basis`,`client_id`,`revenue_cents`);
CREATE INDEX `revenue_entries_by_date` ON `revenue_entries` (`basis`,`date`,`revenue_cents`,`tax_cents`);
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
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL
);

CREATE INDEX `invoices_unsynced` ON `invoices` (`updated_at`) WHERE "invoices"."sync_state" <> 'synced';
CREATE INDEX `invoices_by_number` ON `invoices` (`number`);
CREATE INDEX `invoices_by_client` ON `invoices` (`client_id`);
CREATE INDEX `invoices_by_job` ON `invoices` (`job_id`);
CREATE TABLE `payment_links` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`invoice_id` text GENERATED ALWAYS AS (json_extract(data, '$.invoiceId')) VIRTUAL NOT NULL
);

CREATE INDEX `payment_links_unsynced` ON `payment_links` (`updated_at`) WHERE "payment_links"."sync_state" <> 'synced';
CREATE INDEX `payment_links_by_creation` ON `payment_links` (`created_at`);
CREATE INDEX `payment_links_by_invoice` ON `payment_links` (`invoice_id`);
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
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL NOT NULL
);

CREATE INDEX `payments_unsynced` ON `payments` (`updated_at`) WHERE "payments"."sync_state" <> 'synced';
CREATE INDEX `payments_by_date` ON `payments` (`date`);
CREATE INDEX `payments_by_invoice` ON `payments` (`invoice_id`);
CREATE INDEX `payments_by_quote` ON `payments` (`quote_id`) WHERE "payments"."quote_id" is not null;
CREATE TABLE `calendar_mirror` (
	`id` integer PRIMARY KEY NOT NULL,
	`is_enabled` integer NOT NULL
);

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
CREATE INDEX `sync_conflicts_by_time` ON `sync_conflicts` (`updated_at`);
CREATE TABLE `diagnostic_scans` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.vehicleId')) VIRTUAL NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL,
	`at` text GENERATED ALWAYS AS (json_extract(data, '$.at')) VIRTUAL NOT NULL
);

CREATE INDEX `diagnostic_scans_unsynced` ON `diagnostic_scans` (`updated_at`) WHERE "diagnostic_scans"."sync_state" <> 'synced';
CREATE INDEX `diagnostic_scans_by_vehicle` ON `diagnostic_scans` (`vehicle_id`,`at`);
CREATE INDEX `diagnostic_scans_by_at` ON `diagnostic_scans` (`at`);
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL NOT NULL,
	`vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.vehicleId')) VIRTUAL NOT NULL
);

CREATE INDEX `inspections_unsynced` ON `inspections` (`updated_at`) WHERE "inspections"."sync_state" <> 'synced';
CREATE INDEX `inspections_by_job` ON `inspections` (`job_id`);
CREATE INDEX `inspections_by_vehicle` ON `inspections` (`vehicle_id`);
CREATE TABLE `expense_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`source` text NOT NULL,
	`date` text NOT NULL,
	`category` text NOT NULL,
	`amount_cents` integer NOT NULL,
	`created_at` text NOT NULL
);

CREATE INDEX `expense_entries_by_date` ON `expense_entries` (`date`,`created_at`,`category`,`amount_cents`);
CREATE TABLE `expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL,
	`amount_cents` integer GENERATED ALWAYS AS (json_extract(data, '$.amountCents')) VIRTUAL NOT NULL
);

CREATE INDEX `expenses_unsynced` ON `expenses` (`updated_at`) WHERE "expenses"."sync_state" <> 'synced';
CREATE INDEX `expenses_by_job` ON `expenses` (`job_id`) WHERE "expenses"."job_id" is not null;
CREATE TABLE `geocodes` (
	`address` text PRIMARY KEY NOT NULL,
	`coordinates` text,
	`geocoded_at` text NOT NULL
);

CREATE TABLE `import_batches` (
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

CREATE INDEX `import_batches_unsynced` ON `import_batches` (`updated_at`) WHERE "import_batches"."sync_state" <> 'synced';
CREATE TABLE `part_summaries` (
	`part_id` text PRIMARY KEY NOT NULL,
	`qty` text NOT NULL,
	`is_low` integer NOT NULL,
	`value_cents` integer NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);

CREATE INDEX `part_summaries_by_sort_key` ON `part_summaries` (`sort_key`,`part_id`,`search_text`);
CREATE INDEX `part_summaries_by_stock` ON `part_summaries` (`is_low`,`sort_key`,`part_id`,`value_cents`);
CREATE TABLE `job_parts` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL NOT NULL,
	`part_id` text GENERATED ALWAYS AS (json_extract(data, '$.partId')) VIRTUAL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL,
	`scaled_qty` integer GENERATED ALWAYS AS (round(json_extract(data, '$.qty') * 10000)) VIRTUAL
);

CREATE INDEX `job_parts_unsynced` ON `job_parts` (`updated_at`) WHERE "job_parts"."sync_state" <> 'synced';
CREATE INDEX `job_parts_by_job` ON `job_parts` (`job_id`);
CREATE INDEX `job_parts_by_part` ON `job_parts` (`part_id`,`deleted_at`,`date`,`scaled_qty`);
CREATE TABLE `parts` (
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

CREATE INDEX `parts_unsynced` ON `parts` (`updated_at`) WHERE "parts"."sync_state" <> 'synced';
CREATE TABLE `purchases` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`part_id` text GENERATED ALWAYS AS (json_extract(data, '$.partId')) VIRTUAL NOT NULL,
	`supplier_id` text GENERATED ALWAYS AS (json_extract(data, '$.supplierId')) VIRTUAL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL NOT NULL,
	`scaled_qty` integer GENERATED ALWAYS AS (round(json_extract(data, '$.qty') * 10000)) VIRTUAL
);

CREATE INDEX `purchases_unsynced` ON `purchases` (`updated_at`) WHERE "purchases"."sync_state" <> 'synced';
CREATE INDEX `purchases_by_part` ON `purchases` (`part_id`,`deleted_at`,`date`,`scaled_qty`);
CREATE INDEX `purchases_by_date` ON `purchases` (`date`);
CREATE INDEX `purchases_by_supplier` ON `purchases` (`supplier_id`,`date`);
CREATE TABLE `stock_counts` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`part_id` text GENERATED ALWAYS AS (json_extract(data, '$.partId')) VIRTUAL NOT NULL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL NOT NULL,
	`scaled_qty` integer GENERATED ALWAYS AS (round(json_extract(data, '$.adjustmentQty') * 10000)) VIRTUAL
);

CREATE INDEX `stock_counts_unsynced` ON `stock_counts` (`updated_at`) WHERE "stock_counts"."sync_state" <> 'synced';
CREATE INDEX `stock_counts_by_date` ON `stock_counts` (`date`,`id`);
CREATE INDEX `stock_counts_by_part` ON `stock_counts` (`part_id`,`deleted_at`,`date`,`scaled_qty`);
CREATE TABLE `suppliers` (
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

CREATE INDEX `suppliers_unsynced` ON `suppliers` (`updated_at`) WHERE "suppliers"."sync_state" <> 'synced';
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
	`status` text GENERATED ALWAYS AS (json_extract(data, '$.status')) VIRTUAL NOT NULL,
	`type` text GENERATED ALWAYS AS (json_extract(data, '$.type')) VIRTUAL NOT NULL,
	`scheduled_at` text GENERATED ALWAYS AS (json_extract(data, '$.scheduledAt')) VIRTUAL,
	`sort_at` text GENERATED ALWAYS AS (coalesce(scheduled_at, created_at)) VIRTUAL NOT NULL
);

CREATE INDEX `jobs_unsynced` ON `jobs` (`updated_at`) WHERE "jobs"."sync_state" <> 'synced';
CREATE INDEX `jobs_by_scheduled_at` ON `jobs` (`scheduled_at`);
CREATE INDEX `jobs_by_sort_at` ON `jobs` (`sort_at`);
CREATE INDEX `jobs_by_status` ON `jobs` (`status`,`sort_at`);
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL NOT NULL,
	`taken_at` text GENERATED ALWAYS AS (json_extract(data, '$.takenAt')) VIRTUAL NOT NULL
);

CREATE INDEX `photos_unsynced` ON `photos` (`updated_at`) WHERE "photos"."sync_state" <> 'synced';
CREATE INDEX `photos_by_job` ON `photos` (`job_id`);
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL NOT NULL,
	`vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.vehicleId')) VIRTUAL,
	`done` integer GENERATED ALWAYS AS (json_extract(data, '$.done')) VIRTUAL NOT NULL,
	`order` integer GENERATED ALWAYS AS (json_extract(data, '$.order')) VIRTUAL NOT NULL
);

CREATE INDEX `tasks_unsynced` ON `tasks` (`updated_at`) WHERE "tasks"."sync_state" <> 'synced';
CREATE INDEX `tasks_by_job` ON `tasks` (`job_id`,`vehicle_id`);
CREATE TABLE `timeline_events` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL NOT NULL,
	`at` text GENERATED ALWAYS AS (json_extract(data, '$.at')) VIRTUAL NOT NULL
);

CREATE INDEX `timeline_events_unsynced` ON `timeline_events` (`updated_at`) WHERE "timeline_events"."sync_state" <> 'synced';
CREATE INDEX `timeline_events_by_job` ON `timeline_events` (`job_id`,`at`);
CREATE TABLE `vehicle_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL NOT NULL
);

CREATE INDEX `vehicle_progress_unsynced` ON `vehicle_progress` (`updated_at`) WHERE "vehicle_progress"."sync_state" <> 'synced';
CREATE INDEX `vehicle_progress_by_job` ON `vehicle_progress` (`job_id`);
CREATE TABLE `maintenance_records` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.vehicleId')) VIRTUAL NOT NULL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL
);

CREATE INDEX `maintenance_records_unsynced` ON `maintenance_records` (`updated_at`) WHERE "maintenance_records"."sync_state" <> 'synced';
CREATE INDEX `maintenance_records_by_vehicle` ON `maintenance_records` (`vehicle_id`,`date`);
CREATE INDEX `maintenance_records_by_date` ON `maintenance_records` (`date`);
CREATE INDEX `maintenance_records_by_job` ON `maintenance_records` (`job_id`);
CREATE TABLE `maintenance_templates` (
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

CREATE INDEX `maintenance_templates_unsynced` ON `maintenance_templates` (`updated_at`) WHERE "maintenance_templates"."sync_state" <> 'synced';
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.vehicleId')) VIRTUAL NOT NULL
);

CREATE INDEX `reminders_unsynced` ON `reminders` (`updated_at`) WHERE "reminders"."sync_state" <> 'synced';
CREATE INDEX `reminders_by_vehicle` ON `reminders` (`vehicle_id`);
CREATE TABLE `capture_targets` (
	`target` text NOT NULL
);

CREATE TABLE `media_files` (
	`remote_id` text PRIMARY KEY NOT NULL,
	`file_path` text NOT NULL,
	`thumbnail_path` text NOT NULL,
	`mime_type` text NOT NULL,
	`upload_state` text NOT NULL,
	`failure_count` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL
);

CREATE INDEX `media_files_by_upload_state` ON `media_files` (`upload_state`,`failure_count`,`created_at`);
CREATE TABLE `message_templates` (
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

CREATE INDEX `message_templates_unsynced` ON `message_templates` (`updated_at`) WHERE "message_templates"."sync_state" <> 'synced';
CREATE TABLE `sent_messages` (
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
	`record_id` text GENERATED ALWAYS AS (json_extract(data, '$.recordId')) VIRTUAL,
	`at` text GENERATED ALWAYS AS (json_extract(data, '$.at')) VIRTUAL NOT NULL
);

CREATE INDEX `sent_messages_unsynced` ON `sent_messages` (`updated_at`) WHERE "sent_messages"."sync_state" <> 'synced';
CREATE INDEX `sent_messages_by_client` ON `sent_messages` (`client_id`,`at`);
CREATE INDEX `sent_messages_by_time` ON `sent_messages` (`at`);
CREATE INDEX `sent_messages_by_record` ON `sent_messages` (`record_id`);
CREATE TABLE `device_trips` (
	`trip_id` text PRIMARY KEY NOT NULL
);

CREATE TABLE `mileage_rates` (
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

CREATE INDEX `mileage_rates_unsynced` ON `mileage_rates` (`updated_at`) WHERE "mileage_rates"."sync_state" <> 'synced';
CREATE TABLE `service_vehicles` (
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

CREATE INDEX `service_vehicles_unsynced` ON `service_vehicles` (`updated_at`) WHERE "service_vehicles"."sync_state" <> 'synced';
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`start` text GENERATED ALWAYS AS (json_extract(data, '$.start')) VIRTUAL NOT NULL,
	`end` text GENERATED ALWAYS AS (json_extract(data, '$.end')) VIRTUAL,
	`distance_source` text GENERATED ALWAYS AS (json_extract(data, '$.distanceSource')) VIRTUAL,
	`service_vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.serviceVehicleId')) VIRTUAL
);

CREATE INDEX `trips_unsynced` ON `trips` (`updated_at`) WHERE "trips"."sync_state" <> 'synced';
CREATE INDEX `trips_by_start` ON `trips` (`start`);
CREATE INDEX `trips_running` ON `trips` (`start`) WHERE ("trips"."end" is null and "trips"."distance_source" is 'gps');
CREATE TABLE `yearly_odometers` (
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

CREATE INDEX `yearly_odometers_unsynced` ON `yearly_odometers` (`updated_at`) WHERE "yearly_odometers"."sync_state" <> 'synced';
CREATE TABLE `name_entries` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);

CREATE INDEX `name_entries_by_sort_key` ON `name_entries` (`entity`,`sort_key`,`record_id`);
CREATE TABLE `declined_work_entries` (
	`quote_id` text NOT NULL,
	`vehicle_id` text NOT NULL,
	`is_declined` integer NOT NULL,
	`declined_quote_id` text,
	`sort_key` text NOT NULL
);

CREATE INDEX `declined_work_entries_by_quote` ON `declined_work_entries` (`quote_id`);
CREATE INDEX `declined_work_entries_by_vehicle` ON `declined_work_entries` (`vehicle_id`,`sort_key`);
CREATE TABLE `quote_summaries` (
	`quote_id` text PRIMARY KEY NOT NULL,
	`root_quote_id` text NOT NULL,
	`client_id` text NOT NULL,
	`job_id` text,
	`invoice_id` text,
	`stage` text NOT NULL,
	`is_pending` integer NOT NULL,
	`expires_at` text NOT NULL,
	`total_cents` integer NOT NULL,
	`sort_key` text NOT NULL,
	`search_text` text NOT NULL
);

CREATE INDEX `quote_summaries_by_expiry` ON `quote_summaries` (`is_pending`,`expires_at`,`sort_key`);
CREATE INDEX `quote_summaries_by_sort_key` ON `quote_summaries` (`sort_key`);
CREATE INDEX `quote_summaries_by_stage` ON `quote_summaries` (`stage`,`sort_key`,`total_cents`);
CREATE INDEX `quote_summaries_by_client` ON `quote_summaries` (`client_id`,`sort_key`);
CREATE INDEX `quote_summaries_by_job` ON `quote_summaries` (`job_id`,`sort_key`);
CREATE INDEX `quote_summaries_by_root` ON `quote_summaries` (`root_quote_id`,`sort_key`);
CREATE INDEX `quote_summaries_by_invoice` ON `quote_summaries` (`invoice_id`) WHERE "quote_summaries"."invoice_id" is not null;
CREATE TABLE `quote_approvals` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`quote_id` text GENERATED ALWAYS AS (json_extract(data, '$.quoteId')) VIRTUAL NOT NULL
);

CREATE INDEX `quote_approvals_unsynced` ON `quote_approvals` (`updated_at`) WHERE "quote_approvals"."sync_state" <> 'synced';
CREATE INDEX `quote_approvals_by_quote` ON `quote_approvals` (`quote_id`);
CREATE TABLE `quotes` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`number` text GENERATED ALWAYS AS (json_extract(data, '$.number')) VIRTUAL
);

CREATE INDEX `quotes_unsynced` ON `quotes` (`updated_at`) WHERE "quotes"."sync_state" <> 'synced';
CREATE INDEX `quotes_by_number` ON `quotes` (`number`);
CREATE TABLE `appointments` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`start` text GENERATED ALWAYS AS (json_extract(data, '$.start')) VIRTUAL NOT NULL
);

CREATE INDEX `appointments_unsynced` ON `appointments` (`updated_at`) WHERE "appointments"."sync_state" <> 'synced';
CREATE INDEX `appointments_by_start` ON `appointments` (`start`);
CREATE TABLE `route_plans` (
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

CREATE INDEX `route_plans_unsynced` ON `route_plans` (`updated_at`) WHERE "route_plans"."sync_state" <> 'synced';
CREATE TABLE `search_entries` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity` text NOT NULL,
	`client_id` text NOT NULL,
	`type` text,
	`status` text,
	`sort_key` text NOT NULL,
	`own_text` text NOT NULL,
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
CREATE TABLE `deferred_indexes` (
	`name` text PRIMARY KEY NOT NULL,
	`create_statement` text NOT NULL
);

CREATE TABLE `number_blocks` (
	`kind` text NOT NULL,
	`next_number` integer NOT NULL,
	`last_number` integer NOT NULL,
	PRIMARY KEY(`kind`, `last_number`)
);

CREATE TABLE `sync_checkpoint` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_synced_at` text,
	`pulled_count` integer DEFAULT 0 NOT NULL,
	`remaining_count` integer DEFAULT 0 NOT NULL,
	`needs_media_reupload` integer DEFAULT false NOT NULL
);

CREATE TABLE `blueprints` (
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

CREATE INDEX `blueprints_unsynced` ON `blueprints` (`updated_at`) WHERE "blueprints"."sync_state" <> 'synced';
CREATE TABLE `daily_time` (
	`time_entry_id` text NOT NULL,
	`date` text NOT NULL,
	`billable` integer NOT NULL,
	`minutes` integer NOT NULL,
	`labor_cents` integer NOT NULL,
	PRIMARY KEY(`time_entry_id`, `date`)
);

CREATE INDEX `daily_time_by_date` ON `daily_time` (`date`,`billable`,`minutes`,`labor_cents`);
CREATE TABLE `time_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL,
	`start` text GENERATED ALWAYS AS (json_extract(data, '$.start')) VIRTUAL NOT NULL,
	`end` text GENERATED ALWAYS AS (json_extract(data, '$.end')) VIRTUAL
);

CREATE INDEX `time_entries_unsynced` ON `time_entries` (`updated_at`) WHERE "time_entries"."sync_state" <> 'synced';
CREATE INDEX `time_entries_by_job` ON `time_entries` (`job_id`);
CREATE INDEX `time_entries_by_start` ON `time_entries` (`start`);
CREATE INDEX `time_entries_by_end` ON `time_entries` (`end`);
CREATE TABLE `vehicle_services` (
	`vehicle_id` text NOT NULL,
	`template_id` text NOT NULL,
	`maintenance_record_id` text NOT NULL,
	`due_date` text,
	`due_odometer` integer,
	`remaining_miles` integer,
	`due_from` text NOT NULL,
	`overdue_from` text NOT NULL,
	`reminder_list` text,
	`sent_at` text,
	`job_id` text,
	PRIMARY KEY(`vehicle_id`, `template_id`)
);

CREATE INDEX `vehicle_services_by_overdue_from` ON `vehicle_services` (`reminder_list`,`overdue_from`,`vehicle_id`,`template_id`,`due_from`,`sent_at`);
CREATE INDEX `vehicle_services_by_due_from` ON `vehicle_services` (`reminder_list`,`due_from`,`overdue_from`);
CREATE INDEX `vehicle_services_by_job` ON `vehicle_services` (`job_id`) WHERE "vehicle_services"."job_id" is not null;
CREATE TABLE `odometer_readings` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` text NOT NULL,
	`ancestor_revisions` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`deleted_at` text,
	`sync_state` text NOT NULL,
	`sync_error` text,
	`data` text NOT NULL,
	`vehicle_id` text GENERATED ALWAYS AS (json_extract(data, '$.vehicleId')) VIRTUAL NOT NULL,
	`date` text GENERATED ALWAYS AS (json_extract(data, '$.date')) VIRTUAL NOT NULL,
	`job_id` text GENERATED ALWAYS AS (json_extract(data, '$.jobId')) VIRTUAL
);

CREATE INDEX `odometer_readings_unsynced` ON `odometer_readings` (`updated_at`) WHERE "odometer_readings"."sync_state" <> 'synced';
CREATE INDEX `odometer_readings_by_vehicle` ON `odometer_readings` (`vehicle_id`,`date`);
CREATE INDEX `odometer_readings_by_date` ON `odometer_readings` (`date`);
CREATE INDEX `odometer_readings_by_job` ON `odometer_readings` (`job_id`);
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