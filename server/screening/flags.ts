import type { Flag, FlagKind } from '@marketplace/contract/api/screening';
import { REVERSIBLE_ACTIONS } from '@marketplace/contract/moderation/reporting';
import { inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isListingShop } from '../listings/cards';
import { IS_OWN_SCREENING, IS_SCREENED } from './progress';

// What a revision says is checked once and stored. Who is suspended, removed or reported is joined to it here, so that a flag comes
// and goes with the sanction. Each statement is about a row of `listings` joined to `shops`, and gives a `flag` a row.

/** For a photo or a text that many have used. */
const MOST_OF_A_KIND = sql.raw('3');
/** A copied text has this share of its marks in the original. */
const COPIED_SHARE = sql.raw('0.6');

const OTHER_SHOP = sql`jsonb_build_object('shopId', other_shop.id, 'shopName', other_shop.name)`;
const otherListing = (id: SQL) => sql`coalesce((
  select jsonb_build_object('title', content -> 'title', 'description', content -> 'description', 'photoKey', content #> '{photos,0,key}', 'state', other.state)
  from listings as other join revisions on revisions.listing_id = other.id and revisions.version = other.submitted_version
  where other.id = ${id}), '{}') || jsonb_build_object('listingId', ${id})`;

const STORED = sql`screenings, jsonb_array_elements(screenings.flags) as stored where ${IS_OWN_SCREENING}`;

const OF_THE_CONTENT = sql`
  select stored - 'hashes' || coalesce((
    select ${OTHER_SHOP} from suspended_numbers join shops as other_shop on other_shop.id = suspended_numbers.shop_id
    where hash = any(array(select jsonb_array_elements_text(stored -> 'hashes'))) limit 1), '{}')
  from ${STORED} and stored ->> 'kind' <> 'duplicate'`;

const OWN_TWIN = sql`
  select stored || jsonb_build_object('of', 'own_listing', 'shopId', shops.id, 'shopName', shops.name) || ${otherListing(sql`stored ->> 'listingId'`)}
  from ${STORED} and stored ->> 'kind' = 'duplicate'
    and exists (select from listings as twin where twin.id = stored ->> 'listingId' and (twin.withdrawn_at is null or twin.state = 'removed'))`;

const SANCTIONED = sql`screenings, sanction_marks join shops as other_shop on other_shop.id = sanction_marks.shop_id where ${IS_OWN_SCREENING}`;

const SUSPENDED_NAME = sql`
  select distinct jsonb_build_object('kind', 'duplicate', 'of', 'suspended_name') || ${OTHER_SHOP}
  from ${SANCTIONED} and mark = any(screenings.name_marks) limit ${MOST_OF_A_KIND}`;

// A shop's usual closing words are in its removed listing too, so its own texts are left to the stricter `OWN_TWIN`.
const SANCTIONED_TEXT = sql`
  select jsonb_build_object('kind', 'duplicate', 'of', case when bool_or(cause = 'suspension') then 'suspended_text' else 'removed_text' end)
    || ${OTHER_SHOP} || ${otherListing(sql`sanction_marks.listing_id`)}
  from ${SANCTIONED} and mark = any(screenings.text_marks) and other_shop.id <> shops.id
  group by other_shop.id, sanction_marks.listing_id, screenings.text_marks
  having count(distinct mark) >= ${COPIED_SHARE} * cardinality(screenings.text_marks)
  order by count(distinct mark) desc limit 1`;

// Whoever published a photo first is not flagged for what its thief did with it.
const COPIES = sql`revisions, jsonb_array_elements(revisions.content -> 'photos') as photo
  join listed_photos as ours on ours.key = photo ->> 'key' join media as our_file on our_file.key = ours.key
  join listed_photos as theirs on theirs.group_key = ours.group_key join media as their_file on their_file.key = theirs.key
  join shops as other_shop on other_shop.owner_id = their_file.owner_id`;
const ARE_ITS_COPIES = sql`revisions.listing_id = listings.id and revisions.version = listings.submitted_version
  and not (listings.published_at < their_file.created_at and our_file.created_at < listings.published_at and other_shop.id <> shops.id) is true`;

const REMOVED_PHOTO = sql`
  select distinct on (removed_photos.listing_id) jsonb_build_object('kind', 'removed_photo', 'photoKey', ours.key, 'removedKey', theirs.key,
    'listingId', removed_photos.listing_id, 'caseId', removed_photos.case_id)
  from ${COPIES} join removed_photos on removed_photos.key = theirs.key
  where ${ARE_ITS_COPIES} order by removed_photos.listing_id, ours.key limit ${MOST_OF_A_KIND}`;

const COPIED_PHOTO = sql`
  select distinct on (ours.key) jsonb_build_object('kind', 'copied_photo', 'photoKey', ours.key, 'originalKey', theirs.key,
    'listingId', theirs.listing_id, 'suspended', other_shop.suspended_at is not null) || ${OTHER_SHOP}
  from ${COPIES}
  where ${ARE_ITS_COPIES} and other_shop.id <> shops.id
    and (other_shop.suspended_at is not null or (their_file.created_at < our_file.created_at and other_shop.successor_id is distinct from shops.id))
    and (other_shop.suspended_at is not null or not exists (select from removed_photos where removed_photos.key = theirs.key))
  order by ours.key, other_shop.suspended_at is null, their_file.created_at limit ${MOST_OF_A_KIND}`;

const SUSPENDED_NUMBER = sql`
  select jsonb_build_object('kind', 'suspended_number') || ${OTHER_SHOP}
  from screenings, suspended_numbers join shops as other_shop on other_shop.id = suspended_numbers.shop_id
  where ${IS_OWN_SCREENING} and hash = any(screenings.number_hashes) limit 1`;

// A shop's own removals are in its record, and would otherwise flag all that it submits.
const SCAM_NUMBER = sql`
  select jsonb_build_object('kind', 'scam_number', 'caseId', decisions.case_id)
  from screenings, marked_numbers join decisions on decisions.id = marked_numbers.decision_id
  where ${IS_OWN_SCREENING} and mark = 'scam' and not reversed and decisions.shop_id is distinct from shops.id
    and hash = any(screenings.number_hashes || array(select jsonb_path_query(screenings.flags, '$[*].hashes[*]') #>> '{}'))
    and not exists (select from suspended_numbers where suspended_numbers.hash = marked_numbers.hash) limit 1`;

// Deleting the account and opening another shop leaves neither open reports nor removals behind.
const FORMER_SHOP = sql`
  select jsonb_build_object('kind', 'former_shop') || ${OTHER_SHOP} from shops as other_shop
  where other_shop.successor_id = shops.id and (
    exists (select from cases where cases.shop_id = other_shop.id and opened_at is not null)
    or exists (select from decisions where decisions.shop_id = other_shop.id and action in ${[...REVERSIBLE_ACTIONS]} and not reversed))`;

const FORMER_SHOP_CASE = sql`
  select distinct on (other_shop.id) jsonb_build_object('kind', 'open_case', 'caseId', cases.id)
  from shops as other_shop join cases on cases.shop_id = other_shop.id
  where other_shop.successor_id = shops.id and opened_at is not null order by other_shop.id, cases.rank`;

// An edit may be a seller tidying up a listing that has just been reported.
const OPEN_CASE = sql`
  select jsonb_build_object('kind', 'open_case', 'caseId', cases.id) from cases
  where cases.target_id in (listings.id, shops.id) and opened_at is not null`;

/** The gravest first. */
const SOURCES: [SQL, ...FlagKind[]][] = [
  [REMOVED_PHOTO, 'removed_photo'],
  [SUSPENDED_NUMBER, 'suspended_number'],
  [SCAM_NUMBER, 'scam_number'],
  [SUSPENDED_NAME, 'duplicate'],
  [SANCTIONED_TEXT, 'duplicate'],
  [FORMER_SHOP, 'former_shop'],
  [FORMER_SHOP_CASE, 'open_case'],
  [OPEN_CASE, 'open_case'],
  [OF_THE_CONTENT, 'wording', 'price', 'number_in_text'],
  [COPIED_PHOTO, 'copied_photo'],
  [OWN_TWIN, 'duplicate'],
];

const flagsFrom = (sources: typeof SOURCES) =>
  sql`(${sql.join(
    sources.map(([rows]) => sql`(${rows})`),
    sql` union all `
  )}) as flags (flag)`;

/** The submitted revision has a flag, or one of this kind. Like `IS_UNFLAGGED`, it needs `listings` joined to `shops`. */
export const hasFlag = (kind?: FlagKind): SQL<boolean> =>
  kind
    ? sql`exists (select from ${flagsFrom(SOURCES.filter(source => source.includes(kind)))} where flag ->> 'kind' = ${kind})`
    : sql`exists (select from ${flagsFrom(SOURCES)})`;

/** Not the opposite of `hasFlag`: a listing whose checks have not finished is neither. */
export const IS_UNFLAGGED = sql<boolean>`(${IS_SCREENED} and not ${hasFlag()})`;

/** By listing id: the flags of its submitted revision so far, and whether more may come. */
export async function flagsOfListings({ db }: Context, ids: string[]): Promise<Map<string, { flags: Flag[]; screened: boolean }>> {
  const rows = await db
    .select({
      id: listings.id,
      screened: IS_SCREENED,
      flags: sql<Flag[]>`(select coalesce(jsonb_agg(flag), '[]') from ${flagsFrom(SOURCES)})`,
    })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(inArray(listings.id, ids));
  return new Map(rows.map(({ id, ...found }) => [id, found]));
}
