CREATE TABLE "sign_in_attempts" (
	"email" text NOT NULL,
	"client_address" text NOT NULL,
	"kind" text NOT NULL,
	"attempted_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sign_in_attempts" ADD CONSTRAINT "sign_in_attempts_email_sign_in_codes_email_fk" FOREIGN KEY ("email") REFERENCES "public"."sign_in_codes"("email") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_in_attempts_email_index" ON "sign_in_attempts" USING btree ("email");--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "attempt_count";--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP COLUMN "send_count";