import type { Draft, DraftForm } from './draftTypes';

/** The batch that "Many at once" opens. Any other holds the colours of one model, and has their `colourGroup` as its id. */
export const STALL_BATCH = 'stall';

export type BatchDraft = Draft & Required<Pick<Draft, 'batch'>>;

/** A chosen photo that is not yet a draft. */
export interface ChosenPhoto {
  /** The id that its draft will have, so that taking it twice makes one draft. */
  id: string;
  uri: string;
}

/** Photos chosen together. They are stored until each has its draft. */
export interface PhotoChoice {
  batchId: string;
  /** What each draft starts from. */
  form: DraftForm;
  photos: ChosenPhoto[];
}

/** A batch's drafts, in their order on screen. */
export const rowsOf = (drafts: Record<string, Draft>, batchId: string): BatchDraft[] =>
  Object.values(drafts)
    .filter((draft): draft is BatchDraft => draft.batch?.id === batchId)
    .sort((one, other) => one.batch.position - other.batch.position);
