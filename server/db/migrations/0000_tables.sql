CREATE EXTENSION IF NOT EXISTS pg_trgm;--> statement-breakpoint
CREATE TABLE "phone_codes" (
	"phone" text NOT NULL,
	"purpose" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "phone_codes_phone_purpose_pk" PRIMARY KEY("phone","purpose")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"generation" integer DEFAULT 1 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text PRIMARY KEY NOT NULL,
	"phone" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"avatar_key" text,
	"role" text DEFAULT 'user' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "book_counters" (
	"shop_id" text PRIMARY KEY NOT NULL,
	"invoices" integer DEFAULT 0 NOT NULL,
	"receipts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"category" text NOT NULL,
	"note" text,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL,
	"serial" integer NOT NULL,
	"issuer" jsonb NOT NULL,
	"customer_name" text NOT NULL,
	"buyer_id" text,
	"request_id" text,
	"order_id" text,
	"currency" text NOT NULL,
	"lines" jsonb NOT NULL,
	"total_minor" bigint NOT NULL,
	"receipted_minor" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "invoices_requestId_unique" UNIQUE("request_id"),
	CONSTRAINT "invoices_orderId_unique" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL,
	"serial" integer NOT NULL,
	"issuer" jsonb NOT NULL,
	"invoice_id" text,
	"order_id" text,
	"method" text NOT NULL,
	"amount_minor" bigint NOT NULL,
	"currency" text NOT NULL,
	"balance_minor" bigint,
	"note" text,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promoted_listings" (
	"listing_id" text PRIMARY KEY NOT NULL,
	"promotion_id" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "promotions" (
	"id" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL,
	"percent" integer NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" text PRIMARY KEY NOT NULL,
	"service_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"buyer_id" text NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"slot" timestamp (3) with time zone,
	"package_name" text,
	"price_minor" bigint,
	"currency" text NOT NULL,
	"message" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "services" (
	"id" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL,
	"title" text NOT NULL,
	"description" text NOT NULL,
	"pricing_mode" text NOT NULL,
	"currency" text NOT NULL,
	"price_minor" bigint,
	"packages" jsonb NOT NULL,
	"withdrawn_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" text NOT NULL,
	"listing_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "favourites_user_id_listing_id_pk" PRIMARY KEY("user_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "known_words" (
	"stem" text PRIMARY KEY NOT NULL,
	"spelling" text NOT NULL,
	"uses" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"id" text PRIMARY KEY NOT NULL,
	"shop_id" text NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"mod_note" text,
	"working_version" integer DEFAULT 1 NOT NULL,
	"submitted_version" integer,
	"published_version" integer,
	"submitted_at" timestamp (3) with time zone,
	"published_at" timestamp (3) with time zone,
	"withdrawn_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"stock" integer DEFAULT 1 NOT NULL,
	"sold_out" boolean DEFAULT false NOT NULL,
	"views" integer DEFAULT 0 NOT NULL,
	"call_taps" integer DEFAULT 0 NOT NULL,
	"whatsapp_taps" integer DEFAULT 0 NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"title" text,
	"category" text,
	"kind" text,
	"attributes" jsonb,
	"condition" text,
	"brand" text,
	"brand_key" text,
	"colour" text,
	"price_minor" bigint,
	"currency" text,
	"old_price_minor" bigint,
	"discount_ends_at" timestamp (3) with time zone,
	"delivery_fee_minor" bigint,
	"city" text,
	"commune" text,
	"cover" jsonb,
	"tokens" "tsvector"
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"listing_id" text NOT NULL,
	"version" integer NOT NULL,
	"content" jsonb NOT NULL,
	"stock" integer,
	"submitted_at" timestamp (3) with time zone,
	"approved_at" timestamp (3) with time zone,
	CONSTRAINT "revisions_listing_id_version_pk" PRIMARY KEY("listing_id","version")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"placeholder" text NOT NULL,
	"fingerprint" text,
	"unused_since" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"push_token" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"event" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cart_lines" (
	"user_id" text NOT NULL,
	"listing_id" text NOT NULL,
	"size" text DEFAULT '' NOT NULL,
	"qty" integer NOT NULL,
	"seen_terms" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "cart_lines_user_id_listing_id_size_pk" PRIMARY KEY("user_id","listing_id","size")
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"reference" text PRIMARY KEY NOT NULL,
	"order_id" text NOT NULL,
	"operator" text NOT NULL,
	"phone" text NOT NULL,
	"state" text DEFAULT 'pending' NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"ask_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" text NOT NULL,
	"listing_id" text NOT NULL,
	"size" text DEFAULT '' NOT NULL,
	"version" integer NOT NULL,
	"title" text NOT NULL,
	"photo" jsonb,
	"price_minor" bigint NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "order_lines_order_id_listing_id_size_pk" PRIMARY KEY("order_id","listing_id","size")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" text PRIMARY KEY NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"buyer_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"currency" text NOT NULL,
	"delivery_fee_minor" bigint NOT NULL,
	"total_minor" bigint NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"phone" text NOT NULL,
	"status" text DEFAULT 'placed' NOT NULL,
	"history" jsonb NOT NULL,
	"stock_claim" text NOT NULL,
	"pay_method" text NOT NULL,
	"pay_status" text NOT NULL,
	"payment_ref" text,
	"paid_at" timestamp (3) with time zone,
	"refund_due_minor" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" text PRIMARY KEY NOT NULL,
	"order_id" text NOT NULL,
	"listing_id" text NOT NULL,
	"size" text DEFAULT '' NOT NULL,
	"buyer_id" text NOT NULL,
	"stars" integer NOT NULL,
	"text" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "cases" (
	"id" text PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"title" text NOT NULL,
	"picture_url" text,
	"version" integer DEFAULT 0 NOT NULL,
	"turn_version" integer DEFAULT 0 NOT NULL,
	"opened_at" timestamp (3) with time zone,
	"answered" boolean DEFAULT false NOT NULL,
	"reason" text NOT NULL,
	"reporter_count" integer DEFAULT 0 NOT NULL,
	"dealt_count" integer DEFAULT 0 NOT NULL,
	"rank" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "decisions" (
	"id" text PRIMARY KEY NOT NULL,
	"moderator_id" text NOT NULL,
	"action" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"title" text NOT NULL,
	"picture_url" text,
	"case_id" text,
	"reason" text,
	"note" text,
	"seller_told" boolean DEFAULT false NOT NULL,
	"answer" text,
	"former_state" text,
	"reversed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_shop_details" (
	"shop_id" text NOT NULL,
	"name" text NOT NULL,
	"call_phone" text,
	"whatsapp_phone" text,
	"until" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kept_photos" (
	"key" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "removed_photos" (
	"listing_id" text NOT NULL,
	"key" text NOT NULL,
	"case_id" text NOT NULL,
	"fingerprint" text NOT NULL,
	CONSTRAINT "removed_photos_listing_id_key_pk" PRIMARY KEY("listing_id","key")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" text PRIMARY KEY NOT NULL,
	"reporter_id" text NOT NULL,
	"target_type" text NOT NULL,
	"target_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"title" text NOT NULL,
	"picture_url" text,
	"case_id" text NOT NULL,
	"reason" text NOT NULL,
	"note" text,
	"dealing" text NOT NULL,
	"evidence" jsonb NOT NULL,
	"case_version" integer DEFAULT 0 NOT NULL,
	"outcome" text,
	"decision_id" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suspended_numbers" (
	"hash" text NOT NULL,
	"shop_id" text NOT NULL,
	"is_sign_in" boolean NOT NULL,
	CONSTRAINT "suspended_numbers_hash_shop_id_pk" PRIMARY KEY("hash","shop_id")
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"user_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_user_id_shop_id_pk" PRIMARY KEY("user_id","shop_id")
);
--> statement-breakpoint
CREATE TABLE "contacted_shops" (
	"user_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "contacted_shops_user_id_shop_id_pk" PRIMARY KEY("user_id","shop_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"user_id" text NOT NULL,
	"shop_id" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_user_id_shop_id_pk" PRIMARY KEY("user_id","shop_id")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" text PRIMARY KEY NOT NULL,
	"owner_id" text NOT NULL,
	"name" text NOT NULL,
	"call_phone" text,
	"whatsapp_phone" text,
	"verified" boolean DEFAULT false NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	"suspended_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	"owner_number_hash" text,
	"follower_count" integer DEFAULT 0 NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "shops_ownerId_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" text NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"reply" jsonb,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "job_claims" (
	"name" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_counts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stored_settings" (
	"name" text PRIMARY KEY NOT NULL,
	"value" json NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "book_counters" ADD CONSTRAINT "book_counters_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_request_id_service_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."service_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promoted_listings" ADD CONSTRAINT "promoted_listings_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promoted_listings" ADD CONSTRAINT "promoted_listings_promotion_id_promotions_id_fk" FOREIGN KEY ("promotion_id") REFERENCES "public"."promotions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "promotions" ADD CONSTRAINT "promotions_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_service_id_services_id_fk" FOREIGN KEY ("service_id") REFERENCES "public"."services"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "services" ADD CONSTRAINT "services_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cart_lines" ADD CONSTRAINT "cart_lines_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_order_id_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_buyer_id_users_id_fk" FOREIGN KEY ("buyer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "cases" ADD CONSTRAINT "cases_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_moderator_id_users_id_fk" FOREIGN KEY ("moderator_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "decisions" ADD CONSTRAINT "decisions_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_shop_details" ADD CONSTRAINT "former_shop_details_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_case_id_cases_id_fk" FOREIGN KEY ("case_id") REFERENCES "public"."cases"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_decision_id_decisions_id_fk" FOREIGN KEY ("decision_id") REFERENCES "public"."decisions"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suspended_numbers" ADD CONSTRAINT "suspended_numbers_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacted_shops" ADD CONSTRAINT "contacted_shops_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contacted_shops" ADD CONSTRAINT "contacted_shops_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "expenses_shop_id_at_id_index" ON "expenses" USING btree ("shop_id","at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_shop_id_serial_index" ON "invoices" USING btree ("shop_id","serial");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_shop_id_serial_index" ON "payments" USING btree ("shop_id","serial");--> statement-breakpoint
CREATE INDEX "payments_of_invoice" ON "payments" USING btree ("invoice_id") WHERE invoice_id is not null;--> statement-breakpoint
CREATE INDEX "promoted_listings_promotion_id_index" ON "promoted_listings" USING btree ("promotion_id");--> statement-breakpoint
CREATE INDEX "promotions_shop_id_ends_at_id_index" ON "promotions" USING btree ("shop_id","ends_at","id");--> statement-breakpoint
CREATE INDEX "promotions_ends_at_index" ON "promotions" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "service_requests_shop_id_created_at_id_index" ON "service_requests" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "service_requests_buyer_id_created_at_id_index" ON "service_requests" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "services_shop_id_created_at_id_index" ON "services" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "favourites_listing_id_index" ON "favourites" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "known_words_prefixes" ON "known_words" USING btree ("stem" text_pattern_ops);--> statement-breakpoint
CREATE INDEX "known_words_trigrams" ON "known_words" USING gin ("stem" gin_trgm_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "listings_newest" ON "listings" USING btree ("published_at","id","colour") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_in_city" ON "listings" USING btree ("city","published_at","id","colour") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_in_category" ON "listings" USING btree ("category","published_at","id","colour") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_in_city_category" ON "listings" USING btree ("city","category","published_at","id","colour") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_of_brand" ON "listings" USING btree ("brand_key","published_at","id","category","colour") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_of_brand_in_city" ON "listings" USING btree ("brand_key","city","published_at","id","category","colour") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_newest_deals" ON "listings" USING btree ("published_at","id") WHERE state = 'live' and old_price_minor is not null;--> statement-breakpoint
CREATE INDEX "listings_newest_deals_in_city" ON "listings" USING btree ("city","published_at","id") WHERE state = 'live' and old_price_minor is not null;--> statement-breakpoint
CREATE INDEX "listings_by_price" ON "listings" USING btree ("currency","price_minor","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_by_price_in_category" ON "listings" USING btree ("category","currency","price_minor","id") WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_by_old_price" ON "listings" USING btree ("currency","old_price_minor","id") WHERE state = 'live' and discount_ends_at is not null;--> statement-breakpoint
CREATE INDEX "listings_by_old_price_in_category" ON "listings" USING btree ("category","currency","old_price_minor","id") WHERE state = 'live' and discount_ends_at is not null;--> statement-breakpoint
CREATE INDEX "listings_tokens" ON "listings" USING gin ("tokens",(replace(' ' || tokens::text, ' ''', ' ''' || (floor(ln(price_minor::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 4)::text || '$')::tsvector || replace(' ' || tokens::text, ' ''', ' ''' || (floor(ln(coalesce(old_price_minor, price_minor)::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 4)::text || '$')::tsvector),(array[floor(ln(price_minor::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 16 * 100 + 16, floor(ln(price_minor::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 8 * 100 + 8, floor(ln(price_minor::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 4 * 100 + 4, floor(ln(price_minor::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 2 * 100 + 2, floor(ln(price_minor::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 1 * 100 + 1, floor(ln(coalesce(old_price_minor, price_minor)::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 16 * 100 + 16, floor(ln(coalesce(old_price_minor, price_minor)::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 8 * 100 + 8, floor(ln(coalesce(old_price_minor, price_minor)::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 4 * 100 + 4, floor(ln(coalesce(old_price_minor, price_minor)::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 2 * 100 + 2, floor(ln(coalesce(old_price_minor, price_minor)::float8 / case currency when 'USD' then 100 else 300000 end + 1) * 6)::int / 1 * 100 + 1]),(array[floor(date_part('epoch', published_at at time zone 'UTC') / 86400)::int / 16 * 100 + 16, floor(date_part('epoch', published_at at time zone 'UTC') / 86400)::int / 8 * 100 + 8, floor(date_part('epoch', published_at at time zone 'UTC') / 86400)::int / 4 * 100 + 4, floor(date_part('epoch', published_at at time zone 'UTC') / 86400)::int / 2 * 100 + 2, floor(date_part('epoch', published_at at time zone 'UTC') / 86400)::int / 1 * 100 + 1])) WITH (fastupdate=off) WHERE state = 'live';--> statement-breakpoint
CREATE INDEX "listings_shown_in_shop" ON "listings" USING btree ("shop_id","published_at","id") WHERE state in ('live', 'sold');--> statement-breakpoint
CREATE INDEX "listings_of_shop" ON "listings" USING btree ("shop_id","updated_at","id");--> statement-breakpoint
CREATE INDEX "listings_of_shop_in_state" ON "listings" USING btree ("shop_id","state","updated_at","id") WHERE withdrawn_at is null;--> statement-breakpoint
CREATE INDEX "listings_submitted_by_shop" ON "listings" USING btree ("shop_id","submitted_at");--> statement-breakpoint
CREATE INDEX "listings_pending" ON "listings" USING btree ("submitted_at","id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "media_owner_id_index" ON "media" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "notices_user_id_created_at_id_index" ON "notices" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id") WHERE not "notices"."read";--> statement-breakpoint
CREATE INDEX "cart_lines_listing_id_index" ON "cart_lines" USING btree ("listing_id");--> statement-breakpoint
CREATE UNIQUE INDEX "charges_one_under_way" ON "charges" USING btree ("order_id") WHERE state = 'pending';--> statement-breakpoint
CREATE INDEX "charges_to_ask" ON "charges" USING btree ("ask_at") WHERE ask_at is not null;--> statement-breakpoint
CREATE INDEX "order_lines_listing_id_index" ON "order_lines" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_created_at_id_index" ON "orders" USING btree ("buyer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_shop_id_created_at_id_index" ON "orders" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "orders_holding" ON "orders" USING btree ("id") WHERE stock_claim = 'held';--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_order_id_listing_id_size_index" ON "reviews" USING btree ("order_id","listing_id","size");--> statement-breakpoint
CREATE INDEX "reviews_listing_id_created_at_id_index" ON "reviews" USING btree ("listing_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "cases_target_id_index" ON "cases" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "cases_shop_id_index" ON "cases" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "cases_queue" ON "cases" USING btree ("rank","opened_at","id") WHERE "cases"."opened_at" is not null;--> statement-breakpoint
CREATE INDEX "decisions_created_at_id_index" ON "decisions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "decisions_shop_id_created_at_id_index" ON "decisions" USING btree ("shop_id","created_at","id");--> statement-breakpoint
CREATE INDEX "decisions_case_id_index" ON "decisions" USING btree ("case_id");--> statement-breakpoint
CREATE INDEX "former_shop_details_shop_id_until_index" ON "former_shop_details" USING btree ("shop_id","until");--> statement-breakpoint
CREATE INDEX "removed_photos_fingerprint_index" ON "removed_photos" USING btree ("fingerprint");--> statement-breakpoint
CREATE INDEX "reports_reporter_id_target_id_index" ON "reports" USING btree ("reporter_id","target_id");--> statement-breakpoint
CREATE INDEX "reports_case_id_created_at_id_index" ON "reports" USING btree ("case_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_one_open" ON "reports" USING btree ("case_id","reporter_id") WHERE "reports"."outcome" is null;--> statement-breakpoint
CREATE INDEX "shops_shut" ON "shops" USING btree ("id") WHERE "shops"."suspended_at" is not null or "shops"."closed_at" is not null;--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");