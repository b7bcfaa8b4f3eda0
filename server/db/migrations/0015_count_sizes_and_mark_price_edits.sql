ALTER TABLE "listings" ADD COLUMN "price_only" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "reviewed_offer" jsonb;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "size_stock" jsonb;--> statement-breakpoint
ALTER TABLE "listings" ADD COLUMN "sizes_sold" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "revisions" ADD COLUMN "size_stock" jsonb;--> statement-breakpoint
ALTER TABLE "revisions" ADD COLUMN "sizes_sold" jsonb DEFAULT '{}'::jsonb NOT NULL;