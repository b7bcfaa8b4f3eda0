import { listingId } from '@marketplace/contract/api/fields';
import { markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiAlertOctagonOutline } from '@mdi/js';
import type { Context } from '../core/context';
import { scamWarningAbout } from '../shops/warnings';
import { frame } from './frame';
import { isNotFound, type Reader, type SitePage } from './page';
import { icon } from './parts';

/** In place of the `failure` to find a listing, when it was taken down for a scam. It shows nothing of the listing. */
export async function scamPage(ctx: Context, { language }: Reader, typedId: string, failure: unknown): Promise<SitePage> {
  const id = listingId.safeParse(typedId).data;
  const warning = isNotFound(failure) && id && (await scamWarningAbout(ctx, id));
  if (!warning) throw failure;
  const t = translatorFor(language);
  const content = markup`
    <div class="empty">
      <span class="avatar">${icon(mdiAlertOctagonOutline)}</span>
      <h1>${t(`reports.warning.${warning}`)}</h1>
      <p>${t('reports.warningAdvice')}</p>
      <p><strong>${t('reports.money.title')}</strong> ${t('reports.money.operator')} ${t('reports.money.proof')} ${t('reports.money.stop')}</p>
      <a class="button" href="/">${t('common.goHome')}</a>
    </div>`;
  return { status: 404, forGuests: true, rendered: frame(language, { content }) };
}
