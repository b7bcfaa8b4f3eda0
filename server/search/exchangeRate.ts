import { ANYONE, CHANGES } from '@marketplace/contract/changes';
import { covers } from '@marketplace/contract/stalePaths';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { readSetting, writeSetting } from '../db/storedSettings';

/** Francs for one dollar, remembered until it may have changed. There is none until a moderator has set it. */
export function exchangeRateOf({ db, signals }: Context): () => Promise<number | undefined> {
  let known: Promise<number | undefined> | undefined;
  const forget = () => (known = undefined);
  signals.on('change', ({ stale }) => covers(stale[ANYONE] ?? [], '/exchange-rate') && forget());
  signals.on('gap', forget);
  return () => {
    if (!known) (known = readSetting(db, 'cdfPerUsd')).catch(forget);
    return known;
  };
}

export const setExchangeRate = (ctx: Context, cdfPerUsd: number): Promise<void> =>
  transaction(ctx, async tx => {
    await writeSetting(tx.db, 'cdfPerUsd', cdfPerUsd);
    await announce(tx, CHANGES.exchangeRate());
  });
