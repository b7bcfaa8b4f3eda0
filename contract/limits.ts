/** Every stated limit on size and rate. docs/limits.md shows the same table. */
export const LIMITS = {
  bodyBytes: 256 * 1024,
  pageDefault: 20,
  pageMax: 100,
  requestSeconds: 300,
  socketMessageBytes: 1024,
  readsPerAddressPerMinute: 30_000,
  writesPerCallerPerMinute: 3000,
  runningPerCaller: 3,
  queuedPerCaller: 200,

  databaseSilenceSeconds: 5,
  statementSeconds: 10,
  jobStatementSeconds: 1800,
  queriesWaiting: 1000,

  nameMin: 2,
  nameMax: 60,
  noteMax: 1000,
  socketsPerUser: 20,
  devicesPerUser: 20,
  profileChangesPerDay: 100,
  blocksPerDay: 200,
  repeatsPerDay: 1000,
  readNoticeDays: 90,
  unreadNoticeDays: 365,

  codeLifeSeconds: 600,
  codeGuesses: 5,
  codeGuessesFromElsewhere: 3,
  codesPerNumberPerHour: 5,
  codesPerNumberPerDay: 10,
  textsPerNumberPerHour: 6,
  textsPerNumberPerDay: 15,
  longCodeLifeSeconds: 86_400,
  longCodesPerNumberPerDay: 3,
  codesPerAddressPerHour: 200,
  unusedTextsPerAddressPercent: 10,
  slowedCodesPerAddressPerHour: 5,
  reservedTextsPercent: 25,
  moderatorTextsPercent: 2,
  reservedTextsPerAddressPerDay: 10,
  reservedTextsPerNumberPerDay: 2,
  shopCodesPerUserPerDay: 10,
  shopsContactedPerAccountPerDay: 500,
  shopsContactedPerAddressPerDay: 3000,
  shopsContactedPerAddressPerHour: 300,
  guestTapsPerAddressPerDay: 20,
  guestViewsPerAddressPerDay: 200,

  photoBytes: 12 * 1024 * 1024,
  photoPixels: 64_000_000,
  jpegPixels: 210_000_000,
  avifPixels: 17_000_000,
  decoderBytes: 340 * 1024 * 1024,
  decoderSeconds: 10,
  uploadsAtOnce: 100,
  uploadsAtOncePerUser: 10,
  photoLongEdge: 1600,
  photosPerListing: 8,
  photosPerUserPerDay: 5000,
  photosWithoutShopPerDay: 40,
  photosBeforeApproval: 1600,
  unusedPhotoDays: 30,

  titleMin: 3,
  titleMax: 80,
  descriptionMax: 4000,
  postMax: 8000,
  brandMax: 40,
  stockMax: 100_000,
  queryMax: 200,
  searchesAtOnce: 6,
  shortSearchWords: 6,
  searchWaitSeconds: 3,
  favourites: 2000,
  follows: 1000,
  draftsPerDay: 500,
  submissionsPerDay: 3000,
  newListingsAwaitingReview: 200,
  queuePlacesPerHour: 10,
  stockChangesPerDay: 3000,
  listingsChangedAtOnce: 200,
  bulkChangesPerDay: 50,
  unseenRevisionDays: 7,

  cartLines: 100,
  addressMax: 300,
  chargesPerBuyerPerHour: 60,
  newBuyerListingsHeld: 15,
  newBuyerUnitsHeld: 50,
  newBuyerListingsPerMonth: 40,
  buyerListingsHeld: 100,
  buyerListingsPerDay: 200,
  cashOrderHours: 72,
  unpaidOrderHours: 24,
  payoutAfterDeliveryDays: 7,
  transferReferenceMax: 64,

  servicesPerShop: 50,
  serviceChangesPerDay: 300,
  packagesPerService: 10,
  serviceRequestsPerUserPerDay: 50,
  invoiceLines: 200,
  invoicesPerDay: 500,
  ledgerEntriesPerDay: 1000,
  ledgerLabelMax: 160,
  listingsPerPromotion: 200,
  promotionPercentMax: 90,
  promotionsPerDay: 100,
  picturesSharedAtOnce: 30,

  reportsPerUserPerDay: 30,
  changesPerReportPerDay: 20,
  wordingTerms: 1000,
  evidenceDays: 90,
  listingsWithdrawnAtOnce: 500,
} as const;

/** The limits that a 429 names in `limit`, so that the app can say which was reached. */
export type DailyLimit =
  | 'profileChangesPerDay'
  | 'blocksPerDay'
  | 'repeatsPerDay'
  | 'photosWithoutShopPerDay'
  | 'draftsPerDay'
  | 'submissionsPerDay'
  | 'stockChangesPerDay'
  | 'bulkChangesPerDay'
  | 'promotionsPerDay'
  | 'serviceChangesPerDay'
  | 'invoicesPerDay'
  | 'ledgerEntriesPerDay';
