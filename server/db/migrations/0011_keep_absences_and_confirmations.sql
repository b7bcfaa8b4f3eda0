DROP INDEX "shops_shut";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "confirmed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "away_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "availability_asked_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "shops_shut" ON "shops" USING btree ("id") WHERE "shops"."suspended_at" is not null or "shops"."closed_at" is not null or "shops"."away_until" is not null;