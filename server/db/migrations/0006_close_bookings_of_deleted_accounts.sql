-- An invoiced request used to stay due after either side had deleted their account.
UPDATE "service_requests" SET "status" = 'closed'
WHERE "status" = 'invoiced' AND (
	"shop_id" IN (SELECT "id" FROM "shops" WHERE "closed_at" IS NOT NULL) OR "buyer_id" IN (SELECT "id" FROM "users" WHERE "phone" LIKE 'deleted:%')
);
