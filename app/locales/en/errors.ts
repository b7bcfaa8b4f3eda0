import type { FieldProblem, RefusalCode } from '@marketplace/contract/errors';
import type { DailyLimit } from '@marketplace/contract/limits';

export const errors = {
  unexpected: 'Something went wrong. Try again.',

  refusal: {
    network: 'No connection. Check your network and try again.',
    timeout: 'The network is too slow. Try again.',

    invalid: 'Some fields need correcting.',
    malformed: 'The request could not be read. Try again.',
    signed_out: 'Sign in to continue.',
    forbidden: 'Your account is not allowed to do that.',
    not_found: 'This is no longer available.',
    stale_version: 'This has changed in the meantime. Check it and try again.',
    wrong_state: 'That is no longer possible.',
    key_reused: 'Your first attempt was saved after all. Close this form to check it.',
    too_large: 'That is too large to send.',
    too_many: 'Too many attempts. Try again later.',
    server_fault: 'Something went wrong on our side. Try again.',
    unavailable: 'The service is unavailable. Try again shortly.',

    wrong_code: 'Wrong code. Check the SMS and try again.',
    expired_code: 'This code has expired. Ask for a new one.',
    sms_country: 'We cannot send codes to numbers in that country. Use another number.',
    sms_unavailable: 'We could not send the text. Try again in a few minutes.',

    not_a_picture: 'This file is not a picture we can read. Use JPEG, PNG or WebP.',
    photo_heic: 'This photo is in the iPhone’s HEIC format, which cannot be read here. Choose a JPEG, or add it from the phone app.',
    photo_damaged: 'This photo is damaged or incomplete. Add it again.',
    photo_too_many_bytes: 'This file is over 12 MB. Choose a smaller one.',
    photo_too_many_pixels: 'This picture has more than 64 million pixels. Choose a smaller one.',
    photos_await_approval: 'Your shop can add more photos once one of its listings is approved.',
    review_queue_full: 'Many of your listings are under review. This draft is kept: submit it once some have been checked.',

    shop_exists: 'You already have a shop.',
    shop_required: 'Open your shop first.',
    account_suspended: 'Your account is suspended. See why, and answer, under Account.',
    shop_suspended: 'This shop is suspended.',
    contact_needs_account: 'Many sellers were contacted from your network. Sign in to go on.',

    out_of_stock: 'An item is no longer available in that quantity.',
    total_changed: 'The total has changed. Check it and confirm again.',
    cart_empty: 'Your cart is empty.',
    cart_full: 'Your cart is full. Remove an item first.',
    unpaid_order: 'This order has not been paid yet.',
    order_limit: 'That is more than your account can order for now. For a large order, call or WhatsApp the seller.',
    order_lapsed: 'This order was not paid in time. Order again, at today’s price.',
    buyer_refused: 'This shop does not take orders or bookings from your account.',
    already_reviewed: 'You have already reviewed this item.',

    favourites_full: 'Your favourites are full. Remove some to save this one.',
    follows_full: 'You follow as many shops as an account can. Unfollow one first.',
    too_many_services: 'You have reached the most services a shop can offer. Delete one first.',
    already_invoiced: 'This already has its invoice.',

    own_shop: 'You cannot do that for your own shop.',
    already_decided: 'A moderator has already decided this.',
    already_answered: 'You have already answered this decision.',
  } satisfies Record<RefusalCode | 'network' | 'timeout', string>,

  untilTomorrow: 'You have reached the daily limit on {{what}}. Try again tomorrow.',
  dailyLimit: {
    profileChangesPerDay: 'changes to your profile and shop',
    blocksPerDay: 'blocking and refusing people',
    repeatsPerDay: 'attempts',
    photosWithoutShopPerDay: 'photos for an account with no shop',
    draftsPerDay: 'new listings',
    submissionsPerDay: 'listings sent for review',
    stockChangesPerDay: 'stock changes',
    promotionsPerDay: 'promotions',
    serviceChangesPerDay: 'changes to your services',
    invoicesPerDay: 'invoices',
    ledgerEntriesPerDay: 'payments and expenses',
  } satisfies Record<DailyLimit, string>,

  field: {
    required: 'This is required.',
    invalid: 'This is not valid.',
    too_short: 'This is too short.',
    too_long: 'This is too long.',
    too_small: 'This is too small.',
    too_big: 'This is too large.',
    too_many_items: 'There are too many.',
    unknown_value: 'Choose from the list.',
    bad_characters: 'This has characters that cannot be saved.',

    name_unreadable: 'Write the name in letters or digits.',
    name_holds_number: 'Leave the phone number out of the name: buyers get it from the Call button.',
    name_reserved: 'This could be taken for the marketplace, its staff or the verified badge. Choose another name, with no tick.',
    name_taken: 'A verified shop has this name, or one that looks like it. Choose another.',
    phone_invalid: 'Enter a valid mobile number, such as 081 234 5678.',

    amount_unreadable: 'Enter one amount, such as 25,000.',
    amount_zero: 'The amount must be more than zero.',
    amount_too_large: 'This amount is too large.',
    amount_whole_francs: 'Francs have no decimals.',
    amount_currency: 'This amount is in the other currency.',

    unavailable: 'No longer on sale.',
    out_of_stock: 'Out of stock.',
    size_gone: 'No longer offered in this size.',
    price_changed: 'The price or delivery fee has changed.',
    not_offered: 'This is not offered here.',

    in_the_future: 'Choose today or an earlier day.',
    in_the_past: 'Choose a time that has not passed.',
    repeated: 'This name is already used.',
    over_due: 'This is more than is due.',
    over_order: 'The total is more than the order’s. Put extras on another invoice.',
    in_promotion: 'Already in a promotion.',
    discount_ends_later: 'Its own discount ends later. Choose a later end, or leave it out.',

    not_in_category: 'This does not belong to the category.',
    not_in_city: 'This is not in the chosen city.',
    photo_not_yours: 'Add this photo again.',
  } satisfies Record<FieldProblem, string>,
};
