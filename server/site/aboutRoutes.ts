import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { languageOf, LANGUAGES, PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { readPhone } from '@marketplace/contract/phone';
import { ABOUT_PAGES, aboutPath, type AboutPage } from '@marketplace/contract/site/aboutPages';
import { logoPath } from '@marketplace/contract/site/brand';
import { Markup, markup } from '@marketplace/contract/site/markup';
import { PALETTES, type Palette } from '@marketplace/contract/site/palette';
import { translatorFor } from '@marketplace/contract/translator';
import type { FastifyInstance } from 'fastify';
import MarkdownIt from 'markdown-it';
import type { Context, Settings } from '../core/context';
import { OWNER_SETTINGS } from '../core/owner';
import { ABOUT_LINKS_STYLE, aboutLinks } from './aboutLinks';

// The build copies this folder beside the bundle.
const BUILT_IN = path.join(__dirname, 'about');
const NAME = `(SITE_NAME|${OWNER_SETTINGS.join('|')})`;
// Markdown encodes the braces in a link's address.
const SETTING = new RegExp(`\\{\\{\\s*${NAME}\\s*\\}\\}|%7B%7B${NAME}%7D%7D`, 'g');
const LINK_OR_TAG = /(<a .*?<\/a>|<[^>]*>)/s;
const markdown = new MarkdownIt();

const colours = ({ surface, text, muted, primary }: Palette) =>
  `body { background: ${surface}; color: ${text}; --primary: ${primary} } small { color: ${muted} }`;
const STYLE = `
  body { max-width: 680px; margin: auto; padding: 16px; font: 16px/24px system-ui, sans-serif; overflow-wrap: break-word }
  a { color: var(--primary) } h1 { font-size: 26px; line-height: 32px } h2 { margin-top: 28px; font-size: 20px } li { margin: 8px 0 }
  header a { display: flex; align-items: center; min-height: 48px; font-size: 20px; font-weight: 700; text-decoration: none }
  header img { margin-right: 8px; border-radius: 8px } ul, ol { padding-left: 24px }
  main img { max-width: 100% } table, pre { display: block; overflow-x: auto } th, td { padding: 4px 16px 4px 0; text-align: left; vertical-align: top }
  ${ABOUT_LINKS_STYLE} ${colours(PALETTES.light)} @media (prefers-color-scheme: dark) { ${colours(PALETTES.dark)} }`;

/** On a phone, help is then one tap away. */
function linked(name: string, value: string): Markup {
  const phone = name === 'CONTACT_PHONE' && readPhone(value);
  const address = phone ? `tel:${phone}` : name === 'CONTACT_EMAIL' && `mailto:${value}`;
  return address ? markup`<a href="${address}">${value}</a>` : markup`${value}`;
}

function withSettings(html: string, values: Partial<Record<string, string>>, notGiven: string): string {
  const fill = (part: string) =>
    part.replace(SETTING, (_whole, inText: string | undefined, inAddress: string) => {
      const name = inText ?? inAddress;
      const value = values[name];
      return (value && !part.startsWith('<') ? linked(name, value) : markup`${value || notGiven}`).text;
    });
  return html.split(LINK_OR_TAG).map(fill).join('');
}

/** The owner's file if there is one, and else ours. It is read each time, so an edit shows at once. */
async function aboutPage({ pagesFolder, owner }: Settings, page: AboutPage, language: Language): Promise<string> {
  const t = translatorFor(language);
  const fileIn = (folder: string) => path.join(folder, language, `${page}.md`);
  const folder = pagesFolder && existsSync(fileIn(pagesFolder)) ? pagesFolder : BUILT_IN;
  const html = markdown.render(new TextDecoder().decode(await readFile(fileIn(folder))));
  const content = withSettings(html, { ...owner, SITE_NAME: PRODUCT_NAME }, t('site.notGiven'));
  return markup`<!doctype html>
    <html lang="${language}">
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <title>${t(`common.about.${page}`)} · ${PRODUCT_NAME}</title>
      <link rel="icon" href="${logoPath(96)}">
      <style>${new Markup(STYLE)}</style>
      <header><a href="/"><img src="${logoPath(96)}" width="32" height="32" alt="">${PRODUCT_NAME}</a></header>
      <main>${new Markup(content)}${folder === BUILT_IN && markup`<p><small>${t('site.notLegalAdvice')}</small></p>`}</main>
      <footer>${aboutLinks(language)}</footer>
    </html>`.text;
}

export function aboutRoutes(site: FastifyInstance, { settings }: Context): void {
  for (const page of ABOUT_PAGES) {
    site.get(`/about/${page}`, async ({ headers }, reply) => reply.redirect(aboutPath(page, languageOf(headers['accept-language']))));
    for (const language of LANGUAGES)
      site.get(aboutPath(page, language), async (_request, reply) =>
        reply
          .type('text/html; charset=utf-8')
          .header('cache-control', 'no-cache')
          .send(await aboutPage(settings, page, language))
      );
  }
}
