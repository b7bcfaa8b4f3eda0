import { signal, transaction, type Context } from '../core/context';
import { readSetting, writeSetting } from '../db/storedSettings';

/** Francs for one dollar, remembered until it may have changed. There is none until a moderator has set it. */
export function exchangeRateOf({ db, signals }: Context): () => Promise<number | undefined> {
  let known: Promise<number | undefined> | undefined;
  const forget = () => (known = undefined);
  signals.on('catalogue', change => change === null && forget());
  signals.on('gap', forget);
  return () => {
    if (!known) (known = readSetting(db, 'cdfPerUsd')).catch(forget);
    return known;
  };
}

export const setExchangeRate = (ctx: Context, cdfPerUsd: number): Promise<void> =>
  transaction(ctx, async tx => {
    await writeSetting(tx.db, 'cdfPerUsd', cdfPerUsd);
    await signal(tx, 'catalogue', null);
  });
