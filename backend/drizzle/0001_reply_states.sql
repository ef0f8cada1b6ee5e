CREATE TABLE "reply_states" (
	"reply_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"changed_rows" jsonb NOT NULL,
	"context_record_ids" uuid[] NOT NULL,
	"query" jsonb,
	"requested_detail" jsonb,
	"undo_steps" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "reply_states" ADD CONSTRAINT "reply_states_reply_id_messages_id_fk" FOREIGN KEY ("reply_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reply_states" ADD CONSTRAINT "reply_states_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "reply_states_user_id_index" ON "reply_states" USING btree ("user_id");