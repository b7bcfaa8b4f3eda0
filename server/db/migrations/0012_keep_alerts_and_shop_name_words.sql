CREATE TABLE "alert_pauses" (
	"user_id" text NOT NULL,
	"sort" text NOT NULL,
	"subject_id" text NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "alert_pauses_user_id_sort_subject_id_pk" PRIMARY KEY("user_id","sort","subject_id")
);
--> statement-breakpoint
CREATE TABLE "alerted_prices" (
	"user_id" text NOT NULL,
	"listing_id" text NOT NULL,
	"currency" text NOT NULL,
	"price_minor" bigint NOT NULL,
	CONSTRAINT "alerted_prices_user_id_listing_id_currency_pk" PRIMARY KEY("user_id","listing_id","currency")
);
--> statement-breakpoint
CREATE TABLE "listing_events" (
	"listing_id" text NOT NULL,
	"kind" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "listing_events_listing_id_kind_pk" PRIMARY KEY("listing_id","kind")
);
--> statement-breakpoint
CREATE TABLE "muted_alerts" (
	"user_id" text NOT NULL,
	"sort" text NOT NULL,
	CONSTRAINT "muted_alerts_user_id_sort_pk" PRIMARY KEY("user_id","sort")
);
--> statement-breakpoint
CREATE TABLE "pending_alerts" (
	"user_id" text NOT NULL,
	"sort" text NOT NULL,
	"subject_id" text NOT NULL,
	"listing_id" text NOT NULL,
	CONSTRAINT "pending_alerts_user_id_sort_subject_id_listing_id_pk" PRIMARY KEY("user_id","sort","subject_id","listing_id")
);
--> statement-breakpoint
CREATE TABLE "saved_searches" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" text NOT NULL,
	"query" text NOT NULL,
	"keys" text[] NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "name_words" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "alert_pauses" ADD CONSTRAINT "alert_pauses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerted_prices" ADD CONSTRAINT "alerted_prices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerted_prices" ADD CONSTRAINT "alerted_prices_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listing_events" ADD CONSTRAINT "listing_events_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "muted_alerts" ADD CONSTRAINT "muted_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_alerts" ADD CONSTRAINT "pending_alerts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_alerts" ADD CONSTRAINT "pending_alerts_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alert_pauses_ends_at_index" ON "alert_pauses" USING btree ("ends_at");--> statement-breakpoint
CREATE INDEX "alerted_prices_listing_id_index" ON "alerted_prices" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "pending_alerts_listing_id_index" ON "pending_alerts" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "saved_searches_user_id_index" ON "saved_searches" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_searches_keys" ON "saved_searches" USING gin ("keys") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "shops_by_name" ON "shops" USING gin (replace(name_words, ' ', '') gin_trgm_ops) WITH (fastupdate=off);