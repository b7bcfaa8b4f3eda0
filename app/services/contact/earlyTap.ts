import { EARLY_TAP_KEY, type EarlyTap } from '@marketplace/contract/site/serverPage';
import { deviceValue } from '../../repositories/storedValue';
import { failedWith } from '../../utils/failure';
import type { ApiClient } from '../api/client';
import { clockOffset } from '../clock';
import { listingTarget } from './contactTarget';
import { rememberContacted } from './taps';

const stored = deviceValue<EarlyTap>(EARLY_TAP_KEY);

/** Adds to Recently contacted a tap made on the server-rendered page, before the app was there. The server has counted it. */
export async function adoptEarlyTap(api: ApiClient): Promise<void> {
  const tap = await stored.read();
  if (!tap) return;
  try {
    const { item, shopName } = listingTarget(await api.call('GET /listings/:id', { params: { id: tap.ref } }));
    await rememberContacted({ item, shopName, channel: tap.channel, at: tap.at + clockOffset.getState() });
  } catch (error) {
    // Kept for the next launch.
    if (!failedWith(error, 'not_found')) return;
  }
  await stored.clear();
}
