import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PhotoChoice } from '../domain/listings/batchTypes';
import type { Draft } from '../domain/listings/draftTypes';
import { draftPhotoFiles } from './draftPhotoFiles';
import { watchOtherTabs } from './otherTabs';
import { deviceValue, personalValue } from './storedValue';

export const DRAFT_FORMAT = 1;

// Each draft has its own storage key. That keeps values under Android's size limit, and leaves no index for two browser tabs to overwrite.
const PREFIX = 'draft.';

interface Stored {
  format: number;
  draft: Draft;
}

const stored = (id: string) => deviceValue<Stored>(PREFIX + id);

/** Brings a draft of any earlier release to today's shape. One from a later release is left where it is, unread. */
const upgrade = (value: Stored | null): Draft[] => (value?.format === DRAFT_FORMAT ? [value.draft] : []);

export const storedDraftIds = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(PREFIX)).map(key => key.slice(PREFIX.length));

export const readDrafts = async (): Promise<Draft[]> =>
  (await Promise.all((await storedDraftIds()).map(id => stored(id).read()))).flatMap(upgrade);

/** Gives each draft that another tab writes or removes, until the function it returns is called. */
export const watchDrafts = (listener: (id: string, draft: Draft | undefined) => void): (() => void) =>
  watchOtherTabs(async key => {
    const id = key.slice(PREFIX.length);
    if (key.startsWith(PREFIX)) listener(id, upgrade(await stored(id).read())[0]);
  });

export const writeDraft = (draft: Draft): Promise<void> => stored(draft.id).write({ format: DRAFT_FORMAT, draft });
export const removeDraft = (id: string): Promise<void> => stored(id).clear();

/** The draft that the Sell tab shows. */
export const sellTabDraftId = personalValue<string>('sellTabDraft');

/** Photos chosen for a batch that are not yet drafts. */
export const photoChoices = personalValue<PhotoChoice[]>('photoChoices');

export async function eraseDrafts(): Promise<void> {
  await Promise.all([...(await storedDraftIds()).map(removeDraft), draftPhotoFiles.clear()]);
}
