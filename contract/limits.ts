/** Every stated limit on size and rate. docs/limits.md shows the same table. */
export const LIMITS = {
  bodyBytes: 256 * 1024,
  pageDefault: 20,
  pageMax: 100,
  requestSeconds: 300,
  socketMessageBytes: 1024,
  readsPerAddressPerMinute: 30_000,
  writesPerAddressPerMinute: 3000,

  nameMin: 2,
  nameMax: 60,
  noteMax: 1000,
  socketsPerUser: 20,

  codeLifeSeconds: 600,
  codeGuesses: 5,
  codesPerNumberPerHour: 5,
  codesPerAddressPerHour: 200,
  textsPerNumberPerDay: 15,
  shopCodesPerUserPerDay: 10,
  shopsContactedPerAccountPerDay: 500,
  shopsContactedPerAddressPerDay: 3000,

  photoBytes: 12 * 1024 * 1024,
  photoPixels: 64_000_000,
  photoLongEdge: 1600,
  photosPerListing: 8,
  photosPerUserPerDay: 5000,

  titleMin: 3,
  titleMax: 80,
  descriptionMax: 4000,
  brandMax: 40,
  stockMax: 100_000,
  queryMax: 200,
  favourites: 2000,
  follows: 1000,

  cartLines: 100,
  addressMax: 300,
  chargesPerBuyerPerHour: 60,

  servicesPerShop: 50,
  packagesPerService: 10,
  serviceRequestsPerUserPerDay: 50,
  invoiceLines: 200,
  ledgerLabelMax: 160,
  listingsPerPromotion: 200,
  promotionPercentMax: 90,

  reportsPerUserPerDay: 30,
  changesPerReportPerDay: 20,
} as const;
