CREATE TABLE "marked_numbers" (
	"hash" text NOT NULL,
	"decision_id" text NOT NULL,
	"mark" text NOT NULL,
	CONSTRAINT "marked_numbers_hash_decision_id_pk" PRIMARY KEY("hash","decision_id")
);
--> statement-breakpoint
CREATE TABLE "work_claims" (
	"id" text PRIMARY KEY NOT NULL,
	"moderator_id" text NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "cases" ALTER COLUMN "shop_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ALTER COLUMN "shop_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "confidential" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "party_ids" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "cases" ADD COLUMN "proven_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "person_id" text;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "version" integer;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "answer_photo_key" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "paid_minor" bigint;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "paid_currency" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "paid_phone" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "screenshot_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "language" text;--> statement-breakpoint
ALTER TABLE "marked_numbers" ADD CONSTRAINT "marked_numbers_decision_id_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."decisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_claims" ADD CONSTRAINT "work_claims_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_person_id_users_id_fk" FOREIGN KEY ("person_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "decisions_person_id_index" ON "decisions" USING btree ("person_id");--> statement-breakpoint
CREATE INDEX "shops_call_phone_index" ON "shops" USING btree ("call_phone");--> statement-breakpoint
CREATE INDEX "shops_whatsapp_phone_index" ON "shops" USING btree ("whatsapp_phone");