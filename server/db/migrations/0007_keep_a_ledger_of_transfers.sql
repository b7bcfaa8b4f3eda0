CREATE TABLE "transfers" (
	"id" text PRIMARY KEY NOT NULL,
	"order_id" text NOT NULL,
	"charge_reference" text,
	"payee" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"reference" text,
	"state" text NOT NULL,
	"recorded_by" text NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"voided_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "paid_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "paid_minor" bigint;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "paid_currency" text;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "receipt" text;--> statement-breakpoint
ALTER TABLE "charges" ADD COLUMN "seller_phone" text;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_charge_reference_charges_reference_fk" FOREIGN KEY ("charge_reference") REFERENCES "public"."charges"("reference") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_recorded_by_users_id_fk" FOREIGN KEY ("recorded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "transfers_order_id_index" ON "transfers" USING btree ("order_id");--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_for_a_charge" ON "transfers" USING btree ("charge_reference") WHERE voided_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "transfers_one_from_the_seller" ON "transfers" USING btree ("order_id") WHERE voided_at is null and charge_reference is null;--> statement-breakpoint
CREATE INDEX "charges_order_id_index" ON "charges" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "charges_paid" ON "charges" USING btree ("paid_at","reference") WHERE state = 'paid';--> statement-breakpoint
UPDATE "charges" SET "paid_at" = coalesce(o."paid_at", "charges"."started_at"), "paid_minor" = o."total_minor", "paid_currency" = o."currency"
FROM "orders" o WHERE o."id" = "charges"."order_id" AND "charges"."state" = 'paid';
--> statement-breakpoint
-- Refunds of mobile money now follow from the paid charges.
UPDATE "orders" SET "refund_due_minor" = 0 WHERE "pay_method" <> 'cod' AND "refund_due_minor" > 0;
