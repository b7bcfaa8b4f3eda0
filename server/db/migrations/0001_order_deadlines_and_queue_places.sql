CREATE TABLE "refused_buyers" (
	"shop_id" text NOT NULL,
	"buyer_id" text NOT NULL,
	"number_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "refused_buyers_shop_id_buyer_id_pk" PRIMARY KEY("shop_id","buyer_id")
);
--> statement-breakpoint
DROP INDEX "listings_pending";--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "devices" ADD COLUMN "registered_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "lapses_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "lapsed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "refused_buyers" ADD CONSTRAINT "refused_buyers_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refused_buyers" ADD CONSTRAINT "refused_buyers_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "refused_buyers_number_hash_index" ON "refused_buyers" USING btree ("number_hash");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "orders_to_lapse" ON "orders" USING btree ("lapses_at") WHERE status = 'placed' and paid_at is null;--> statement-breakpoint
CREATE INDEX "listings_pending" ON "listings" USING btree ("queued_at","id") WHERE state = 'pending';--> statement-breakpoint
-- Orders that were placed with no deadline get their whole time from now.
UPDATE "orders" SET "lapses_at" = now() + CASE "pay_method" WHEN 'cod' THEN interval '72 hours' ELSE interval '24 hours' END
WHERE "status" = 'placed' AND "paid_at" IS NULL;--> statement-breakpoint
UPDATE "listings" SET "queued_at" = "waiting"."place"
FROM (
	SELECT "id", "submitted_at" + (row_number() OVER (PARTITION BY "shop_id" ORDER BY "submitted_at", "id") - 1) / 10 * interval '1 hour' AS "place"
	FROM "listings" WHERE "state" = 'pending' AND "submitted_at" IS NOT NULL AND "withdrawn_at" IS NULL
) AS "waiting" WHERE "waiting"."id" = "listings"."id";
