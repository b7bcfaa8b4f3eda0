/** The same hours on each day that a shop opens, in its city's time. */
export interface OpeningHours {
  /** 1 is Monday, and 7 Sunday. */
  days: number[];
  /** As "08:30". */
  opens: string;
  /** Earlier than `opens` for a shop that closes after midnight. */
  closes: string;
}
