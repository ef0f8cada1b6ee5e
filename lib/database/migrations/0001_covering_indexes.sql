DROP INDEX `entries_by_date`;--> statement-breakpoint
CREATE INDEX `entries_by_people` ON `entries` (`person_ids`,`date`) WHERE person_ids <> '[]';--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`,`occurred_at`,`id`,`search_text`,`place_id`,`person_ids`);--> statement-breakpoint
DROP INDEX `transactions_by_date`;--> statement-breakpoint
DROP INDEX `transactions_balances`;--> statement-breakpoint
CREATE INDEX `transactions_logged_dates` ON `transactions` (`date`) WHERE source <> 'recurring';--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`date`,`created_at`,`id`,`search_text`,`category_id`);--> statement-breakpoint
CREATE INDEX `transactions_balances` ON `transactions` (`account_id`,case type when 'income' then account_amount_minor else -account_amount_minor end);