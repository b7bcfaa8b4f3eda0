ALTER TABLE "decisions" ALTER COLUMN "shop_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "suspension_id" text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "number_hash" text;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "cause_id" text;--> statement-breakpoint
ALTER TABLE "decisions" ADD COLUMN "private_note" text;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "photo_keys" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "suspended_for" text;--> statement-breakpoint
ALTER TABLE "shops" ADD COLUMN "successor_id" text;--> statement-breakpoint
CREATE INDEX "users_suspended" ON "users" USING btree ("number_hash") WHERE "users"."suspension_id" is not null;--> statement-breakpoint
CREATE INDEX "revisions_photos" ON "revisions" USING gin ((content -> 'photos') jsonb_path_ops) WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "decisions_target_id_index" ON "decisions" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "blocks_shop_id_index" ON "blocks" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "contacted_shops_shop_id_index" ON "contacted_shops" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "follows_shop_id_index" ON "follows" USING btree ("shop_id");--> statement-breakpoint
CREATE INDEX "shops_by_owner_number" ON "shops" USING btree ("owner_number_hash") WHERE "shops"."owner_number_hash" is not null;--> statement-breakpoint
CREATE INDEX "shops_by_successor" ON "shops" USING btree ("successor_id") WHERE "shops"."successor_id" is not null;--> statement-breakpoint
ALTER TABLE "decisions" RENAME COLUMN "note" TO "message";--> statement-breakpoint
-- A note was written for the log under Approve and Dismiss. A dismissal after the seller's answer was logged as "uphold": it is one made
-- while a report was open, unless it settled reports with another outcome.
UPDATE "decisions" AS "made" SET "private_note" = "message", "message" = NULL
WHERE "action" IN ('dismiss', 'approve') OR (
	"action" = 'uphold'
	AND NOT EXISTS (SELECT FROM "reports" WHERE "case_id" = "made"."case_id" AND "decision_id" = "made"."id" AND "outcome" <> 'dismiss')
	AND EXISTS (
		SELECT FROM "reports" LEFT JOIN "decisions" AS "settling" ON "settling"."id" = "reports"."decision_id"
		WHERE "reports"."case_id" = "made"."case_id"
			AND ("settling"."id" = "made"."id" OR ("reports"."created_at" <= "made"."created_at" AND ("settling"."created_at" >= "made"."created_at") IS NOT FALSE))
	)
);--> statement-breakpoint
UPDATE "notices" SET "event" = "event" || '{"note": null}' FROM "decisions"
WHERE "decisions"."id" = "notices"."event" ->> 'decisionId' AND "decisions"."private_note" IS NOT NULL;--> statement-breakpoint
UPDATE "shops" SET "suspended_for" = "decisions"."reason" FROM "decisions"
WHERE "decisions"."shop_id" = "shops"."id" AND "decisions"."action" = 'suspend' AND NOT "decisions"."reversed" AND "shops"."suspended_at" IS NOT NULL;--> statement-breakpoint
UPDATE "reports" SET "photo_keys" = ARRAY(
	SELECT jsonb_path_query("evidence", '$.listing.photos[*].key') #>> '{}'
	UNION SELECT jsonb_path_query("evidence", '$.goods[*].photo.key') #>> '{}'
	UNION SELECT split_part("evidence" #>> '{shop,avatarUrl}', '/', 3) WHERE "evidence" #>> '{shop,avatarUrl}' IS NOT NULL
);--> statement-breakpoint
-- These two need SECRET, so the server finishes them when it starts: see http/lastingKeys.ts and shops/succession.ts.
INSERT INTO "stored_settings" ("name", "value") SELECT 'formerSecret', '[null]'
WHERE EXISTS (SELECT FROM "suspended_numbers") OR EXISTS (SELECT FROM "shops" WHERE "owner_number_hash" IS NOT NULL);--> statement-breakpoint
INSERT INTO "stored_settings" ("name", "value") SELECT 'hasUnlinkedShops', '[true]'
WHERE EXISTS (SELECT FROM "shops" WHERE "owner_number_hash" IS NOT NULL);
