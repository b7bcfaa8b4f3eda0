CREATE TABLE "daily_counts" (
	"day" date NOT NULL,
	"name" text NOT NULL,
	"subject" text NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "daily_counts_name_day_subject_pk" PRIMARY KEY("name","day","subject")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "authenticator_salt" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "authenticator_salt" text;