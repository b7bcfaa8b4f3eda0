import type { Language } from '@marketplace/contract/language';
import { ABOUT_PAGES, aboutPath } from '@marketplace/contract/site/aboutPages';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';

export const ABOUT_LINKS_STYLE =
  '.about-links { display: flex; flex-wrap: wrap; justify-content: center; padding: 16px 8px; font-size: 14px; color: var(--primary) } .about-links a { padding: 12px 8px }';

export const aboutLinks = (language: Language): Markup =>
  markup`<p class="about-links">${ABOUT_PAGES.map(page => markup`<a href="${aboutPath(page, language)}">${translatorFor(language)(`common.about.${page}`)}</a>`)}</p>`;
