ALTER TABLE "listings" ADD COLUMN "colour_group" text;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "delivery_mode" text;--> statement-breakpoint
CREATE INDEX "listings_in_colour_group" ON "listings" USING btree ("colour_group") WHERE colour_group is not null;