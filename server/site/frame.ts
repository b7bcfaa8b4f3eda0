import { PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { isLongName, logoPath, stackedName } from '@marketplace/contract/site/brand';
import { markup, type Markup } from '@marketplace/contract/site/markup';
import { translatorFor } from '@marketplace/contract/translator';
import { mdiAccountOutline, mdiArrowLeft, mdiCartOutline, mdiHome, mdiHomeOutline, mdiMagnify, mdiPlusCircleOutline } from '@mdi/js';
import { aboutLinks } from './aboutLinks';
import { icon, iconLink } from './parts';
import { searchBox } from './searchForms';

const TABS = [
  ['Home', '/', mdiHomeOutline],
  ['Search', '/browse', mdiMagnify],
  ['Sell', '/my/sell', mdiPlusCircleOutline],
  ['Cart', '/my/cart', mdiCartOutline],
  ['Account', '/my/account', mdiAccountOutline],
] as const;

export const brandMark = markup`<img class="mark" src="${logoPath(96)}" alt="">`;
export const stackedBrand = markup`<span class="stacked">${stackedName(PRODUCT_NAME)}</span>`;
const desktopBrand = isLongName(PRODUCT_NAME) ? stackedBrand : PRODUCT_NAME;

function tabs(language: Language, tab: Frame['tab']): Markup {
  const t = translatorFor(language);
  const links = TABS.map(([name, href, path]) => {
    const isCurrent = name === tab;
    return markup`<a href="${href}"${isCurrent && markup` aria-current="page"`}><i>${icon(isCurrent && name === 'Home' ? mdiHome : path)}</i>${t(`common.tabs.${name}`)}</a>`;
  });
  return markup`<nav class="tabs${tab && ' home'}"><div><a class="brand" href="/">${brandMark}${desktopBrand}</a>${!tab && searchBox(language)}${links}</div></nav>`;
}

interface Frame {
  /** The tab that this screen is. Any other screen has a Back arrow. */
  tab?: 'Home' | 'Search';
  bar?: Markup;
  underBar?: Markup;
  content: Markup;
  footer?: Markup | false;
  /** A desktop has the same in its sidebar. */
  isFooterForPhones?: boolean;
}

/** The bars around a screen, where the app will draw its own. */
export const frame = (language: Language, { tab, bar, underBar, content, footer, isFooterForPhones }: Frame): Markup => markup`
  ${tabs(language, tab)}
  <header><div class="wide">${!tab && iconLink('/', translatorFor(language)('common.back'), mdiArrowLeft)}${bar}</div>${underBar}</header>
  <main>${content}${aboutLinks(language)}</main>
  ${footer && markup`<footer${isFooterForPhones && markup` class="phone-only"`}><div class="wide">${footer}</div></footer>`}`;
