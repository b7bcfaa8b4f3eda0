import type { ListingContent, ListingFields } from '@marketplace/contract/api/listingFields';
import type { Listing } from '@marketplace/contract/api/listings';
import type { Photo } from '@marketplace/contract/api/media';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import type { ErrorReply } from '@marketplace/contract/errors';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import type { Currency } from '@marketplace/contract/money';
import type { FailureCode } from '../../utils/failure';

export interface DraftPhoto {
  /** Names its file on the device, and is the Idempotency-Key of its upload. */
  id: string;
  width: number;
  height: number;
  /** False for a photo that another device uploaded. */
  onDevice: boolean;
  uploaded?: Photo;
  /** The Idempotency-Key for uploading it again, after the server has deleted the first upload as unused. */
  secondUploadKey?: string;
  /** Set when the server has rejected the photo for good, so that it is not sent again. */
  refusal?: FailureCode;
}

/** The editor's fields as typed, so that text which is not yet valid is kept too. */
export interface DraftForm extends Omit<ListingContent, 'photos' | 'priceMinor' | 'oldPriceMinor' | 'deliveryFeeMinor'> {
  price: string;
  oldPrice: string;
  deliveryFee: string;
  stock: string;
  /** By size, where the seller counts each. It then stands in for `stock`. */
  sizeStock?: Record<string, string>;
  photos: DraftPhoto[];
  /** The currency in which each of these was typed, by default the form's. See `TypedAmount`. */
  typedIn?: Partial<Record<AmountName, Currency>>;
  /** What was typed under the categories and cities that the seller has left, for when they come back. */
  formerDetails?: Partial<Record<CategoryId, Pick<ListingContent, 'kind' | 'attributes'>>>;
  formerCommunes?: Record<string, string | null>;
}

export type AmountName = 'price' | 'oldPrice' | 'deliveryFee';

/** A form as the server stores it. */
export type DraftFields = Required<ListingFields>;

/** What the device last knew of the listing on the server. */
export interface KnownListing extends Pick<Listing, 'unitsSold' | 'sizesSold' | 'staysSold' | 'promotion'> {
  id: string;
  version: number;
  state: ListingState;
  modNote: string | null;
  /** The working copy holds changes that were never submitted. */
  hasChanges: boolean;
  saved: DraftFields;
}

/** Where a draft stands among those that are edited on one screen. */
export interface BatchPlace {
  id: string;
  position: number;
  /** The seller chose its category, which then no longer follows its title. */
  keepsCategory?: boolean;
  /** The rows that were joined to it, as they were, so that a join can be undone. */
  joined?: DraftForm[];
}

/** Stored on the device as it is: a change to its shape, other than a new optional field, needs a new `DRAFT_FORMAT` and a step in `upgrade`. */
export interface Draft {
  id: string;
  form: DraftForm;
  editedAt: number;
  /** The Idempotency-Key that creates its listing. */
  creationKey: string;
  listing?: KnownListing;
  /** A save whose reply has not come. It is repeated unchanged until one does. */
  sending?: DraftFields;
  /** Another device's version. Nothing is sent until the seller has chosen. */
  conflict?: Listing;
  /** The camera is open for this draft, or was when Android ended the app. */
  awaitingCamera?: boolean;
  batch?: BatchPlace;
  /** What the outbox does once it has saved the draft. `confirmation` is a submission whose reply has not come. An edit cancels it. */
  queued?: 'submission' | 'confirmation' | 'deletion';
  /** Why the server turned down its queued submission. */
  submitError?: { code: FailureCode; reply?: ErrorReply };
}
