CREATE TABLE "listed_photos" (
	"key" text PRIMARY KEY NOT NULL,
	"listing_id" text NOT NULL,
	"group_key" text NOT NULL,
	"hashed" boolean DEFAULT false NOT NULL,
	"searched" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photo_hashes" (
	"key" text NOT NULL,
	"place" smallint NOT NULL,
	"hash" "bytea" NOT NULL,
	"bands" integer[] NOT NULL,
	CONSTRAINT "photo_hashes_key_place_pk" PRIMARY KEY("key","place")
);
--> statement-breakpoint
CREATE TABLE "sanction_marks" (
	"mark" text NOT NULL,
	"cause" text NOT NULL,
	"shop_id" text NOT NULL,
	"listing_id" text
);
--> statement-breakpoint
CREATE TABLE "screenings" (
	"listing_id" text NOT NULL,
	"version" integer NOT NULL,
	"basis" text,
	"claimed_until" timestamp (3) with time zone,
	"flags" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"name_marks" text[] DEFAULT '{}' NOT NULL,
	"text_marks" text[] DEFAULT '{}' NOT NULL,
	"number_hashes" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "screenings_listing_id_version_pk" PRIMARY KEY("listing_id","version")
);
--> statement-breakpoint
CREATE TABLE "wording_terms" (
	"id" text PRIMARY KEY NOT NULL,
	"text" text NOT NULL,
	"key" text NOT NULL,
	"effect" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "wording_terms_key_unique" UNIQUE("key")
);
--> statement-breakpoint
ALTER TABLE "listed_photos" ADD CONSTRAINT "listed_photos_key_media_key_fk" FOREIGN KEY ("key") REFERENCES "public"."media"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_hashes" ADD CONSTRAINT "photo_hashes_key_listed_photos_key_fk" FOREIGN KEY ("key") REFERENCES "public"."listed_photos"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sanction_marks" ADD CONSTRAINT "sanction_marks_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "screenings" ADD CONSTRAINT "screenings_revision" FOREIGN KEY ("listing_id","version") REFERENCES "public"."revisions"("listing_id","version") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "listed_photos_group_key_index" ON "listed_photos" USING btree ("group_key");--> statement-breakpoint
CREATE INDEX "listed_photos_unhashed" ON "listed_photos" USING btree ("key") WHERE not hashed;--> statement-breakpoint
CREATE INDEX "photo_hashes_band_1" ON "photo_hashes" USING btree ((bands[1]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_2" ON "photo_hashes" USING btree ((bands[2]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_3" ON "photo_hashes" USING btree ((bands[3]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_4" ON "photo_hashes" USING btree ((bands[4]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_5" ON "photo_hashes" USING btree ((bands[5]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_6" ON "photo_hashes" USING btree ((bands[6]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_7" ON "photo_hashes" USING btree ((bands[7]));--> statement-breakpoint
CREATE INDEX "photo_hashes_band_8" ON "photo_hashes" USING btree ((bands[8]));--> statement-breakpoint
CREATE INDEX "sanction_marks_mark_index" ON "sanction_marks" USING btree ("mark");--> statement-breakpoint
CREATE INDEX "sanction_marks_shop_id_index" ON "sanction_marks" USING btree ("shop_id");