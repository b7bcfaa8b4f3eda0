ALTER TABLE "phone_codes" ADD COLUMN "sealed_code" text;--> statement-breakpoint
-- An order on which the seller has recorded a deposit does not lapse.
UPDATE "orders" SET "lapses_at" = NULL WHERE "status" = 'placed' AND "id" IN (SELECT "order_id" FROM "invoices" WHERE "receipted_minor" > 0);
