export const shops = {
  edit: 'Shop name and numbers',

  page: {
    title: 'Shop',
    blocked: 'You have blocked this seller',
    blockedHint: 'Unblock them to see their listings again.',
    mine: 'My shop page',
    sample: 'Sample shop',
    joined: 'Joined {{date}}',
    followers_one: '{{count}} follower',
    followers_other: '{{count}} followers',
    reviews_one: '{{count}} review',
    reviews_other: '{{count}} reviews',
    rating: 'Rated {{average}} out of 5, {{reviews}}',
    noReviews: 'No reviews yet',
    follow: 'Follow',
    following: 'Following',
    listings: 'Listings',
  },
};
