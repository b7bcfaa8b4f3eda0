ALTER TABLE "invoices" DROP CONSTRAINT "invoices_requestId_unique";--> statement-breakpoint
ALTER TABLE "invoices" DROP CONSTRAINT "invoices_orderId_unique";--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "cancelled_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "invoices" ADD COLUMN "cancel_note" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "payer_name" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "voided_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "void_note" text;--> statement-breakpoint
ALTER TABLE "service_requests" ADD COLUMN "phone" text;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "receipt_assumed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "remind_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_for_a_request" ON "invoices" USING btree ("request_id") WHERE cancelled_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_one_for_an_order" ON "invoices" USING btree ("order_id") WHERE cancelled_at is null;--> statement-breakpoint
CREATE INDEX "orders_to_remind" ON "orders" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "orders_delivered" ON "orders" USING btree ("id") WHERE status = 'delivered';