import { PAGE_WORDS } from '@marketplace/contract/site/pageWords';

const shared = PAGE_WORDS.en;

export const shops = {
  open: 'Open my shop',
  edit: 'Shop name and numbers',
  headline: 'Open your shop',
  intro: 'It is free, and takes a minute. Then list your first item.',
  name: 'Shop name',
  renameLosesBadge: 'A new name removes the verified badge until a moderator checks it.',
  numbers: 'How buyers reach you',
  numbersIntro: 'A number that you turn on is public: anyone who opens your shop or your listings can see it.',
  show: { callPhone: 'Buyers can call me', whatsappPhone: 'Buyers can write on WhatsApp' },
  number: { callPhone: 'Number for calls', whatsappPhone: 'WhatsApp number' },
  willSee: 'Buyers will see this number.',
  willConfirm: 'Buyers will see this number. We will confirm it by SMS.',
  noNumbers: 'With no number, buyers can only order through the cart.',
  confirm: 'Confirm the number',
  opened: 'Your shop is open',

  page: {
    title: 'Shop',
    blocked: 'You have blocked this seller',
    blockedHint: 'Unblock them to see their listings again.',
    mine: 'My shop page',
    sample: shared.sample,
    joined: shared.joined,
    followers_one: shared.followers.one,
    followers_other: shared.followers.other,
    reviews_one: '{{count}} review',
    reviews_other: '{{count}} reviews',
    rating: 'Rated {{average}} out of 5, {{reviews}}',
    noReviews: 'No reviews yet',
    follow: 'Follow',
    following: 'Following',
    listings: shared.listings,
  },
};
