CREATE TABLE "backfills" (
	"name" text PRIMARY KEY NOT NULL,
	"version" text NOT NULL,
	"position" text DEFAULT '' NOT NULL,
	"rows_done" integer DEFAULT 0 NOT NULL,
	"finished_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "known_words" ADD COLUMN "index_version" text DEFAULT '0' NOT NULL;