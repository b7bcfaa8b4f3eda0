import { LIMITS, type DailyLimit } from './limits';
import type { UpdatingListing } from './listings/updating';

/** Every refusal the server can give: its status and its English message. The app words the code in its own language. */
export const API_ERRORS = {
  invalid: [422, 'Some fields are not valid'],
  malformed: [400, 'The request could not be read'],
  signed_out: [401, 'Sign in to continue'],
  forbidden: [403, 'This account is not allowed to do that'],
  second_factor_needed: [403, 'Moderating needs the code of an authenticator app'],
  not_found: [404, 'Not found'],
  stale_version: [409, 'This was changed since that version was read'],
  wrong_state: [409, 'That cannot be done in the current state'],
  key_reused: [409, 'This Idempotency-Key was used for a different request'],
  too_large: [413, 'The request is too large'],
  too_many: [429, 'Too many attempts, try again later'],
  server_fault: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The service is unavailable, try again shortly'],

  wrong_code: [422, 'That code is not the one we sent'],
  expired_code: [422, 'That code has expired or was already used, ask for a new one'],
  account_deleted: [401, 'This account has been deleted'],
  sms_country: [422, 'Codes cannot be sent to numbers in that country'],
  sms_unavailable: [503, 'The code could not be sent, try again in a few minutes'],

  not_a_picture: [415, 'That file is not a picture that can be read: use JPEG, PNG or WebP'],
  photo_heic: [415, 'That is a HEIC picture, which cannot be read here: convert it to JPEG'],
  photo_damaged: [415, 'That picture is damaged or incomplete'],
  photo_too_many_bytes: [413, `That file is over ${LIMITS.photoBytes / 2 ** 20} MB`],
  photo_too_many_pixels: [
    413,
    'That picture has too many pixels for its format, or takes too much to decode: send it smaller, or as a plain JPEG',
  ],
  photos_await_approval: [429, `A shop stores at most ${LIMITS.photosBeforeApproval} photos until one of its listings is approved`],
  review_queue_full: [429, `A shop has at most ${LIMITS.newListingsAwaitingReview} new listings awaiting review`],

  shop_exists: [409, 'This account already has a shop'],
  shop_required: [409, 'Open a shop first'],
  account_suspended: [403, 'This account is suspended'],
  shop_suspended: [403, 'This shop is suspended'],
  shop_away: [409, 'This shop is away, and takes no orders until it is back'],
  contact_needs_account: [429, 'Many shops were contacted from this address: sign in to go on'],

  out_of_stock: [409, 'Not enough of this item is available'],
  total_changed: [409, 'The total is no longer the one that was shown'],
  cart_empty: [409, 'The cart is empty'],
  cart_full: [409, 'The cart holds as many lines as it can'],
  unpaid_order: [409, 'This order has not been paid yet'],
  order_limit: [409, 'That is more than this account may order for now: call or WhatsApp the seller for a large order'],
  order_lapsed: [409, 'This order was not paid in time: order again, at today’s price'],
  buyer_refused: [403, 'This shop takes no orders or bookings from this account'],
  already_reviewed: [409, 'This order line already has its review'],

  favourites_full: [409, `An account keeps at most ${LIMITS.favourites} favourites`],
  searches_full: [409, `An account keeps at most ${LIMITS.savedSearches} saved searches`],
  follows_full: [409, `An account follows at most ${LIMITS.follows} shops`],

  too_many_services: [409, `A shop offers ${LIMITS.servicesPerShop} services at most`],
  already_invoiced: [409, 'This request or order already has its invoice'],
  invoice_has_payments: [409, 'Void this invoice’s payments before cancelling it'],

  reporting_stopped: [403, 'A moderator has stopped this account from reporting'],
  own_shop: [403, 'That cannot be done for your own shop'],
  already_decided: [409, 'A moderator has already decided this'],
  already_answered: [409, 'This decision has already been answered'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof API_ERRORS;

/** What can be wrong with one field, in a form or in a request. */
export const FIELD_PROBLEMS = {
  required: 'is required',
  invalid: 'is not valid',
  too_short: 'is too short',
  too_long: 'is too long',
  too_small: 'is too small',
  too_big: 'is too big',
  too_many_items: 'has too many items',
  unknown_value: 'is not one of the known values',
  bad_characters: 'holds characters that cannot be stored',

  phone_invalid: 'is not a mobile number',

  name_unreadable: 'has too few letters or digits',
  name_holds_number: 'holds a phone number',
  name_reserved: 'could be taken for the marketplace, its staff or its badge',
  name_taken: 'could be taken for the name of a verified shop',
  holds_number: 'holds a phone number',
  handle_characters: 'may hold only the letters a to z, digits and hyphens',
  handle_reserved: 'is reserved, or could be taken for the marketplace or its staff',
  handle_taken: 'is, or looks like, the address or verified name of another shop',
  handle_chosen: 'has already been chosen, which can be done once',

  amount_unreadable: 'cannot be read as one amount',
  amount_zero: 'must be more than zero',
  amount_too_large: 'is over the limit',
  amount_whole_francs: 'must be whole francs (a multiple of 100 hundredths)',
  amount_currency: 'is in the other currency',

  unavailable: 'is no longer on sale',
  out_of_stock: 'is out of stock',
  size_gone: 'is no longer offered in this size',
  counted_by_size: 'is the sum of the sizes: send sizeStock',
  price_changed: 'has a new price or delivery fee',
  not_offered: 'is not offered by this server',

  in_the_past: 'must be in the future',
  in_the_future: 'must be today or earlier',
  repeated: 'is used twice',
  over_due: 'is more than is due',
  over_order: 'come to more than the order',
  in_promotion: 'is already in a promotion',
  discount_ends_later: 'has its own discount, which ends after this promotion',

  not_in_category: 'does not belong to this category',
  not_in_city: 'is not in this city',
  photo_not_yours: 'must be one of your own uploads',
} as const;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

/** By dotted path, such as `title` or `attributes.ram`. */
export type FieldProblems = Record<string, FieldProblem>;

export interface ErrorReply {
  code: ErrorCode;
  message: string;
  fields?: FieldProblems;
  /** In seconds. */
  retryAfter?: number;
  /** With `too_many`: the daily limit that was reached. */
  limit?: DailyLimit;
  /** With `not_found`: the listing will be back once its edit is approved. */
  updating?: UpdatingListing;
}
