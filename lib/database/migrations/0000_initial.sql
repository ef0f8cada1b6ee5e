CREATE TABLE `memory_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`group` text NOT NULL,
	`text` text NOT NULL,
	`source_message_id` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`reply_to_id` text,
	`record_ids` text DEFAULT '[]' NOT NULL,
	`details` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `messages_by_time` ON `messages` (`created_at`);--> statement-breakpoint
CREATE TABLE `unsent_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`text` text NOT NULL,
	`sent_at` text NOT NULL,
	`time_zone` text NOT NULL,
	`previous_message_id` text
);
--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`title` text NOT NULL,
	`occurred_at` text NOT NULL,
	`date` text NOT NULL,
	`quantity` real,
	`unit` text,
	`duration_minutes` real,
	`activity_key` text,
	`person_ids` text DEFAULT '[]' NOT NULL,
	`place_id` text,
	`source_message_id` text,
	`search_text` text
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`,`occurred_at`,`id`,`search_text`,`place_id`,`person_ids`);--> statement-breakpoint
CREATE INDEX `entries_by_people` ON `entries` (`person_ids`,`date`) WHERE person_ids <> '[]';--> statement-breakpoint
CREATE INDEX `entries_by_kind` ON `entries` (`kind`,`date`,`occurred_at`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`metric` text NOT NULL,
	`target` real NOT NULL,
	`currency` text,
	`period` text NOT NULL,
	`direction` text DEFAULT 'at_least' NOT NULL,
	`activity_key` text,
	`entry_kind` text,
	`category_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `habit_reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`time` text NOT NULL,
	`weekdays` text NOT NULL,
	`active` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `health_samples` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`steps` integer,
	`sleep_minutes` integer,
	`resting_hr` integer,
	`active_kcal` integer
);
--> statement-breakpoint
CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`reminders_muted` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `places` (
	`id` text PRIMARY KEY NOT NULL,
	`label` text NOT NULL,
	`lat` real,
	`lng` real
);
--> statement-breakpoint
CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`currency` text NOT NULL,
	`opening_balance_minor` integer DEFAULT 0 NOT NULL,
	`archived` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`amount_minor` integer,
	`currency` text NOT NULL,
	`effective_month` text NOT NULL,
	`category_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`parent_id` text,
	`icon` text,
	`hue` text
);
--> statement-breakpoint
CREATE TABLE `category_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`pattern` text NOT NULL,
	`category_id` text NOT NULL,
	`hit_count` integer DEFAULT 1 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `custom_rates` (
	`id` text PRIMARY KEY NOT NULL,
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`per_eur` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `fx_rates` (
	`currency` text NOT NULL,
	`date` text NOT NULL,
	`per_eur` text NOT NULL,
	PRIMARY KEY(`currency`, `date`)
);
--> statement-breakpoint
CREATE TABLE `recurring_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`account_id` text NOT NULL,
	`to_account_id` text,
	`to_amount_minor` integer,
	`category_id` text,
	`interval` text NOT NULL,
	`next_date` text NOT NULL,
	`anchor_day` integer NOT NULL,
	`active` integer DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`currency` text NOT NULL,
	`account_id` text NOT NULL,
	`account_amount_minor` integer NOT NULL,
	`to_account_id` text,
	`to_amount_minor` integer,
	`rate` text,
	`category_id` text,
	`date` text NOT NULL,
	`note` text,
	`source` text DEFAULT 'manual' NOT NULL,
	`recurring_id` text,
	`entry_id` text,
	`source_message_id` text,
	`created_at` text NOT NULL,
	`search_text` text
);
--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`created_at`,`id`,`search_text`,`category_id`);--> statement-breakpoint
CREATE INDEX `transactions_logged_dates` ON `transactions` (`date`) WHERE source <> 'recurring';--> statement-breakpoint
CREATE INDEX `transactions_balances` ON `transactions` (`account_id`,case type when 'income' then account_amount_minor else -account_amount_minor end);--> statement-breakpoint
CREATE INDEX `transactions_incoming` ON `transactions` (`to_account_id`,`to_amount_minor`) WHERE "transactions"."to_account_id" is not null;--> statement-breakpoint
CREATE INDEX `transactions_totals` ON `transactions` (`type`,`date`,`category_id`,`account_id`,`account_amount_minor`);--> statement-breakpoint
CREATE INDEX `transactions_by_entry` ON `transactions` (`entry_id`) WHERE "transactions"."entry_id" is not null;--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`locale` text NOT NULL,
	`main_currency` text NOT NULL,
	`time_zone` text NOT NULL,
	`default_account_id` text,
	`share_health_with_ai` integer DEFAULT false NOT NULL,
	`share_location_with_ai` integer DEFAULT false NOT NULL,
	`onboarded_at` text
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`table` text NOT NULL,
	`row_id` text NOT NULL,
	`action` text NOT NULL,
	`fields` text NOT NULL,
	`sequence` integer,
	`hold_until` integer,
	`rejection_code` text,
	`restorable_row` text
);
--> statement-breakpoint
CREATE INDEX `outbox_by_row` ON `outbox` (`row_id`);