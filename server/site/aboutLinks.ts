import type { Language } from '@marketplace/contract/language';
import { ABOUT_PAGES, aboutPath } from '@marketplace/contract/site/aboutPages';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';

export const ABOUT_LINKS_STYLE =
  '.about { display: flex; flex-wrap: wrap; justify-content: center; padding: 16px 8px; font-size: 14px } .about a { padding: 12px 8px; color: var(--primary) }';

export const aboutLinks = (language: Language): Markup =>
  markup`<p class="about">${ABOUT_PAGES.map(page => markup`<a href="${aboutPath(page, language)}">${translatorFor(language)(`common.about.${page}`)}</a>`)}</p>`;
