import type { SharedPosts } from '../../domain/listings/sharedPost';

const never = () => () => {};
const nothing = async () => undefined;

/** The website is in no share sheet. */
export const sharedPosts: SharedPosts = {
  receive: never,
  subscribe: never,
  next: nothing,
  photoUri: String,
  update: nothing,
  remove: nothing,
};
