ALTER TABLE "phone_codes" DROP CONSTRAINT "phone_codes_phone_purpose_pk";--> statement-breakpoint
ALTER TABLE "phone_codes" ADD COLUMN "asker" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "phone_codes" ADD CONSTRAINT "phone_codes_phone_purpose_asker_pk" PRIMARY KEY("phone","purpose","asker");--> statement-breakpoint
ALTER TABLE "phone_codes" ADD COLUMN "unused_in" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "sign_in_hash" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_key_hash" text;
