ALTER TABLE "listings" ADD COLUMN "marked_sold" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "units_sold" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "revisions" ADD COLUMN "units_sold" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "listings" SET "marked_sold" = true WHERE NOT "sold_out" AND ("state" = 'sold' OR "state" = 'removed' AND "id" IN (
  SELECT "target_id" FROM "decisions" WHERE "former_state" = 'sold' AND NOT "reversed"
));--> statement-breakpoint
UPDATE "listings" SET "units_sold" = "sold"."units" FROM (
  SELECT "listing_id", sum("qty") AS "units" FROM "order_lines" JOIN "orders" ON "orders"."id" = "order_id"
  WHERE "stock_claim" = 'taken' GROUP BY "listing_id"
) AS "sold" WHERE "listings"."id" = "sold"."listing_id";--> statement-breakpoint
UPDATE "revisions" SET "units_sold" = "listings"."units_sold" FROM "listings"
WHERE "listings"."id" = "listing_id" AND "revisions"."submitted_at" IS NULL AND "listings"."units_sold" > 0;
