import { markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiTagOffOutline } from '@mdi/js';
import { frame } from './frame';
import type { Reader, SitePage } from './page';
import { icon } from './parts';

/** The 404 page, identical for hidden and nonexistent things. The app still starts, since a signed-in owner may see their own. */
export function missingPage({ language }: Reader): SitePage {
  const t = translatorFor(language);
  const content = markup`
    <div class="empty">
      <span class="avatar">${icon(mdiTagOffOutline)}</span>
      <h1>${t('common.notFound')}</h1>
      <p>${t('common.notFoundHint')}</p>
      <a class="button" href="/">${t('common.goHome')}</a>
    </div>`;
  return { status: 404, forGuests: true, rendered: frame(language, { content }) };
}
