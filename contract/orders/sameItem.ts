import type { ListingContent } from '../api/listingFields';
import { fold } from '../text';

type Item = Pick<ListingContent, 'title' | 'category' | 'kind'>;

const wordsOf = ({ title }: Item): string[] => fold(title).match(/[\p{L}\p{N}]+/gu) ?? [];
const hasAllWordsOf = (item: Item, other: Item) => wordsOf(other).every(word => wordsOf(item).includes(word));

/** Whether two versions of a listing offer one thing. A title may gain or lose words, but "iPhone 8" is not "iPhone 15". */
export const isSameItem = (then: Item, now: Item): boolean =>
  then.category === now.category &&
  (!then.kind || !now.kind || then.kind === now.kind) &&
  (hasAllWordsOf(then, now) || hasAllWordsOf(now, then));
