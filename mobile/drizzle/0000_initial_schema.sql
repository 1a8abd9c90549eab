CREATE TABLE `children` (
	`id` text PRIMARY KEY NOT NULL,
	`synced` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`birth_year` integer NOT NULL,
	`avatar_id` text NOT NULL,
	`color` text NOT NULL,
	`pin_hash` text NOT NULL,
	`pin_salt` text NOT NULL,
	`archived` integer NOT NULL,
	`display_mode` text,
	`goal_reward_id` text,
	`earned_badge_ids` text NOT NULL,
	`last_celebrated_at` text,
	`pauses` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `daily_totals` (
	`child_id` text NOT NULL,
	`local_date` text NOT NULL,
	`completion_count` integer NOT NULL,
	`pending_completion_count` integer NOT NULL,
	`bonus_count` integer NOT NULL,
	`redemption_count` integer NOT NULL,
	`earned` integer NOT NULL,
	`spent` integer NOT NULL,
	`deducted` integer NOT NULL,
	`net_amount` integer NOT NULL,
	PRIMARY KEY(`child_id`, `local_date`)
);
--> statement-breakpoint
CREATE TABLE `failed_changes` (
	`change_id` text PRIMARY KEY NOT NULL,
	`change` text NOT NULL,
	`code` text NOT NULL,
	`failed_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `families` (
	`id` text PRIMARY KEY NOT NULL,
	`synced` integer NOT NULL,
	`name` text NOT NULL,
	`currency_name` text NOT NULL,
	`currency_singular` text,
	`theme` text NOT NULL,
	`time_zone` text NOT NULL,
	`invite_code` text NOT NULL,
	`parent_pin_hash` text NOT NULL,
	`parent_pin_salt` text NOT NULL,
	`kiosk_enabled` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `house_rules` (
	`id` text PRIMARY KEY NOT NULL,
	`synced` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`amount` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`uid` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`role` text NOT NULL,
	`joined_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `queued_changes` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`change_id` text NOT NULL,
	`record_id` text NOT NULL,
	`change` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queued_changes_change_id_unique` ON `queued_changes` (`change_id`);--> statement-breakpoint
CREATE TABLE `rewards` (
	`id` text PRIMARY KEY NOT NULL,
	`synced` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`child_ids` text NOT NULL,
	`needs_approval` integer NOT NULL,
	`active` integer NOT NULL,
	`template_id` text,
	`cost` integer NOT NULL,
	`weekly_stock` integer,
	`stock_per_child` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_states` (
	`family_id` text PRIMARY KEY NOT NULL,
	`cursor` text,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`synced` integer NOT NULL,
	`sort_index` integer NOT NULL,
	`deleted` integer NOT NULL,
	`updated_at` text NOT NULL,
	`title` text NOT NULL,
	`icon` text NOT NULL,
	`child_ids` text NOT NULL,
	`needs_approval` integer NOT NULL,
	`active` integer NOT NULL,
	`template_id` text,
	`value` integer NOT NULL,
	`frequency` text NOT NULL,
	`min_age` integer,
	`max_age` integer,
	`weekdays` text NOT NULL,
	`alternate_week_start` text,
	`is_one_time` integer NOT NULL,
	`time_of_day` text NOT NULL,
	`assignment_mode` text NOT NULL,
	`created_date` text
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`synced` integer NOT NULL,
	`child_id` text NOT NULL,
	`kind` text NOT NULL,
	`ref_id` text,
	`title` text NOT NULL,
	`amount` integer NOT NULL,
	`status` text NOT NULL,
	`status_reason` text,
	`actor` text NOT NULL,
	`parent_uid` text,
	`created_at` text NOT NULL,
	`local_date` text NOT NULL,
	`decided_at` text,
	`fulfilled_at` text,
	`rejection_note` text,
	`limit_key` text,
	`limit_count` integer,
	`device_id` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `transactions_by_child` ON `transactions` (`child_id`,`local_date`,`created_at`);--> statement-breakpoint
CREATE INDEX `transactions_by_reference` ON `transactions` (`ref_id`,`local_date`);--> statement-breakpoint
CREATE INDEX `transactions_pending` ON `transactions` (`child_id`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `transactions_unfulfilled` ON `transactions` (`created_at`) WHERE kind = 'redeem' and status = 'approved' and fulfilled_at is null;