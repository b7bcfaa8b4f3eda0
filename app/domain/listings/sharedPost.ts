/** What another app shared with this one. It is stored until it has gone into a draft. */
export interface SharedPost {
  id: string;
  /** The message, or the photos' captions. It may be empty. */
  text: string;
  /** Names of the app's own copies, in the order in which they were shared. */
  photos: string[];
  /** Some could not be copied, or there were too many. */
  lostPhotos: boolean;
  /** The draft that it has begun to fill. */
  draftId?: string;
}

export interface SharedPosts {
  /** Calls back each time that a share has been stored, until the function it returns is called. */
  receive(onArrival: () => void): () => void;
  /** Tells of the same arrivals, without looking for any. */
  subscribe(listener: () => void): () => void;
  /** The oldest that waits. */
  next(): Promise<SharedPost | undefined>;
  photoUri(name: string): string;
  /** Stores what is left to do, and deletes the photos that are no longer in it. Does nothing after a sign-out. */
  update(post: SharedPost): Promise<void>;
  remove(post: SharedPost): Promise<void>;
}
