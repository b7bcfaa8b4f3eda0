DROP INDEX "removed_photos_fingerprint_index";--> statement-breakpoint
CREATE INDEX "removed_photos_key_index" ON "removed_photos" USING btree ("key");--> statement-breakpoint
ALTER TABLE "media" DROP COLUMN "fingerprint";--> statement-breakpoint
ALTER TABLE "removed_photos" DROP COLUMN "fingerprint";