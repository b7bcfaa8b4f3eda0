import { sql, type SQL } from 'drizzle-orm';

const NEW_ACCOUNT_DAYS = 7;

const countReports = (which: SQL) => sql<number>`(
  select count(*)::int from reports as theirs left join decisions as verdict on verdict.id = theirs.decision_id
  where theirs.reporter_id = users.id and ${which})`;

/** Columns about a row of `users`. */
export const reportingRecordColumns = {
  openReports: countReports(sql`theirs.outcome is null`),
  upheldReports: countReports(sql`theirs.outcome <> 'dismiss' and not verdict.reversed`),
  dismissedReports: countReports(sql`theirs.outcome = 'dismiss'`),
};

/** Columns about a row of `reports` joined to its reporter in `users`. */
export const reporterColumns = {
  ...reportingRecordColumns,
  isNewAccount: sql<boolean>`users.created_at > reports.created_at - make_interval(days => ${NEW_ACCOUNT_DAYS})`,
  dealingProven: sql<boolean>`(reports.dealing = 'ordered' or reports.dealing = 'contacted' and exists (
    select from contacted_shops where contacted_shops.user_id = users.id and contacted_shops.shop_id = reports.shop_id))`,
  sellsSameGoods: sql<boolean>`exists (
    select from shops as own where own.owner_id = users.id
      and array(select distinct category from listings where shop_id = own.id and state = 'live' and withdrawn_at is null)
        && array(select distinct category from listings where shop_id = reports.shop_id and reports.target_id in (id, shop_id)))`,
};
