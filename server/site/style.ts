import { DRAWING_SIZE, FIRST_LINE_TILES } from '@marketplace/contract/catalogue/pictures';
import { COLUMN_STEPS, gridColumns, PHOTO_STAGE, SIDEBAR_WIDTH } from '@marketplace/contract/site/pageLayout';
import { PALETTES, type Palette } from '@marketplace/contract/site/palette';
import { SERVER_PAGE_ID } from '@marketplace/contract/site/serverPage';
import { ABOUT_LINKS_STYLE } from './aboutLinks';

const VIEW = `#${SERVER_PAGE_ID}`;
const DESKTOP = 900;
const WIDEST = 1200;

const stageHeight = (unit: 'vh' | 'dvh') =>
  `min(100vw, clamp(${PHOTO_STAGE.phoneMin}px, 100${unit} - ${PHOTO_STAGE.phoneRest}px, ${PHOTO_STAGE.phoneMax}px))`;

// Keep each rule on one line: it is prefixed with the page's id, so that no rule styles the app beneath.
const COMMON = `
  * { box-sizing: border-box; margin: 0; min-width: 0 }
  a { color: inherit; text-decoration: none }
  a:active { opacity: .65 }
  svg { width: 24px; height: 24px; flex: none; fill: currentColor }
  h1, h2 { font-size: 17px; line-height: 24px; font-weight: 700 }
  small, s { font-size: 12px; line-height: 16px; color: var(--muted) }
  main { flex: 1; min-height: 0; overflow: hidden auto }
  .muted { color: var(--muted) }
  .deal { color: var(--deal) }
  .wide { width: 100%; max-width: ${WIDEST}px; margin: 0 auto }
  .demo { position: absolute; top: 22px; left: -18px; width: 48px; rotate: -90deg; text-align: center; border-radius: 0 0 4px 4px; font-size: 10px; line-height: 12px; font-weight: 600; letter-spacing: .6px; text-transform: uppercase; background: var(--dealFill); color: var(--onDeal) }

  header { background: var(--surface); border-bottom: 1px solid var(--border) }
  header .wide { display: flex; align-items: center; gap: 4px; min-height: 56px; padding: 4px }
  .title { flex: 1 }
  .round { display: grid; place-items: center; flex: none; width: 48px; height: 48px }
  ${ABOUT_LINKS_STYLE}
  .mark { display: block; width: 32px; height: 32px; border-radius: 8px }
  .name { flex: none; display: flex; align-items: center; gap: 8px; margin: 0 4px 0 12px; color: var(--primary) }
  .stacked { font-size: 15px; line-height: 17px; white-space: pre }
  .trail { display: none }
  .search { flex: 1; display: flex; align-items: center; height: 48px; border-radius: 12px; background: var(--sunken) }
  header .search:first-child { margin: 0 12px }
  .search:focus-within { box-shadow: 0 0 0 1px var(--primary) }
  .search input { flex: 1; width: 0; height: 100%; padding: 0 8px 0 0; border: 0; outline: 0; font: inherit; font-size: 16px; background: none; color: var(--text) }
  .search ::placeholder { color: var(--muted) }
  .search button { order: -1; display: grid; place-items: center; width: 44px; height: 48px; padding: 0; border: 0; background: none; color: var(--muted) }
  .fields { display: grid; grid-template-columns: 1fr 1fr; align-items: end; gap: 8px; padding-bottom: 16px }
  .fields div, .fields button { grid-column: 1 / 3 }
  .fields div { display: flex; align-items: start; gap: 8px }
  .fields label { flex: 1; display: grid; gap: 2px; font-weight: 600 }
  .fields input, .fields select { width: 100%; height: 48px; padding: 0 8px; border: 1px solid var(--outline); border-radius: 8px; font: inherit; font-size: 16px; font-weight: 400; background: var(--surface); color: var(--text) }
  .fields .tick { display: flex; align-items: center; gap: 12px }
  .fields .tick input { flex: none; width: 24px }
  .fields small { color: var(--danger) }
  .fields button { border: 0; font: inherit; font-weight: 600 }
  .tabs { display: none; order: 1; background: var(--surface); border-top: 1px solid var(--border); padding-bottom: env(safe-area-inset-bottom) }
  .tabs.home { display: block; margin-top: auto }
  .tabs div { display: flex }
  .tabs a { flex: 1; display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 2px; height: 58px; font-size: 12px; line-height: 16px; font-weight: 600; color: var(--muted) }
  .tabs i { display: grid; place-items: center; width: 56px; height: 30px; border-radius: 15px }
  .tabs [aria-current] { color: var(--primary) }
  .tabs [aria-current] i { background: var(--primarySoft) }
  .tabs .brand { display: none }
  footer { background: var(--surface); border-top: 1px solid var(--border); padding-bottom: env(safe-area-inset-bottom) }
  footer .wide { padding: 8px 16px }
  .reminder { display: none }

  .panel { display: grid; gap: 8px; padding: 16px; border-radius: 12px; background: var(--surface); box-shadow: 0 1px 2px #1018280f }
  .buttons { display: flex; flex-wrap: wrap; gap: 8px }
  .button { flex-grow: 1; display: flex; align-items: center; justify-content: center; gap: 4px; min-width: 116px; min-height: 48px; padding: 8px; border-radius: 8px; font-weight: 600; background: var(--primary); color: var(--onPrimary) }
  .button svg, .fact svg, .chip svg { width: 20px; height: 20px }
  .green { background: var(--success); color: var(--onSuccess) }
  .report { flex-grow: 0; min-width: 0; margin-left: auto; padding: 8px 12px; background: none; color: var(--danger) }
  .safety { display: flex; align-items: center; justify-content: center; gap: 4px; font-size: 12px; line-height: 16px; color: var(--muted) }
  .safety svg, .place svg, .pill svg { width: 16px; height: 16px }
  .chips { display: flex; flex-wrap: wrap; column-gap: 8px }
  .line { flex-wrap: nowrap; margin: 0 -16px; padding: 0 16px; overflow-x: auto; scrollbar-width: none }
  .filters { max-height: 70vh; padding: 0 16px; overflow: auto }
  .filters summary { display: flex }
  .named { min-height: 48px }
  .active .chip span { flex-direction: row-reverse; border-color: var(--primary); background: var(--primarySoft); color: var(--primary) }
  .hint { margin: -8px 0 8px }
  .by-filters .empty { padding: 16px }
  .next { margin-top: 16px }
  .chip { flex: none; padding: 6px 0 }
  .chip span { display: flex; align-items: center; gap: 6px; height: 36px; padding: 0 14px; border: 1px solid var(--border); border-radius: 20px; font-weight: 600; background: var(--surface) }
  .chip svg, .place svg { color: var(--primary) }
  .pills { display: flex; flex-wrap: wrap; gap: 4px }
  .pill, .tag { font-size: 12px; line-height: 16px; font-weight: 600 }
  .pill { display: flex; gap: 4px; padding: 4px 12px; border-radius: 12px; background: var(--sunken); color: var(--muted) }
  .info { background: var(--primarySoft); color: var(--primary) }
  .good { background: var(--successSoft); color: var(--success) }
  .tag { padding: 2px 6px; border-radius: 6px; background: var(--photoBackdrop); color: var(--onPhoto) }
  .hot { background: var(--dealFill); color: var(--onDeal) }
  .fact { display: flex; gap: 8px }
  .fact svg { color: var(--muted) }
  .free, .free svg { color: var(--success) }
  .seller { display: flex; align-items: center; gap: 12px }
  .seller div { display: grid; gap: 2px }
  .seller strong { font-size: 16px; line-height: 22px; font-weight: 600 }
  .avatar { display: grid; place-items: center; flex: none; width: 48px; height: 48px; border-radius: 50%; overflow: hidden; background: var(--primarySoft); color: var(--primary) }
  .avatar img { width: 100%; height: 100%; object-fit: cover }
  .empty { display: grid; justify-items: center; gap: 16px; max-width: 420px; margin: auto; padding: 48px 16px; text-align: center; font-size: 16px; line-height: 22px }
  .empty .button { padding: 8px 24px }

  .stage { display: flex; height: ${stageHeight('vh')}; height: ${stageHeight('dvh')}; overflow: auto hidden; scroll-snap-type: x mandatory; background: var(--sunken) }
  .stage picture, .stage noscript { display: contents }
  .stage source { display: none }
  .stage img { flex: none; width: 100%; height: 100%; object-fit: contain; scroll-snap-align: start }
  .offer { display: grid; gap: 8px; padding: 16px; background: var(--surface) }
  .offer > div { display: grid; gap: 4px }
  .byline { display: flex; align-items: center; gap: 8px; min-height: 48px }
  .byline .avatar { width: 40px; height: 40px }
  .byline div { flex: auto; width: 100%; display: flex; flex-wrap: wrap; align-items: center; gap: 2px 8px }
  .byline strong { font-size: 16px; line-height: 22px; font-weight: 600 }
  .rating { display: flex; align-items: center; gap: 4px }
  .rating svg { width: 16px; height: 16px; color: var(--star) }
  .note { padding: 12px; border-radius: 8px }
  .usual { align-items: center; background: var(--background); color: var(--primary) }
  .usual b { display: block; font-weight: 600; color: var(--text) }
  .wary, .wary svg { background: var(--warningSoft); color: var(--warning) }
  .price { display: flex; flex-wrap: wrap; align-items: center; column-gap: 8px }
  .price strong { font-size: 26px; line-height: 32px }
  .price s, .prose { font-size: 16px; line-height: 22px }
  .prose { white-space: pre-wrap }
  .stack { display: grid; gap: 8px; padding: 0 16px 8px }
  .side .stack { padding-top: 16px }
  table { width: 100%; border-collapse: collapse; font: inherit; color: inherit }
  th, td { padding: 8px 0; border-top: 1px solid var(--border); text-align: left; vertical-align: top; font-weight: 600 }
  th { width: 40%; font-weight: 400; color: var(--muted) }

  .list { padding: 8px 16px 16px }
  .heading { display: flex; align-items: center; justify-content: space-between; height: 48px }
  .heading h2 { display: flex; align-items: center; gap: 4px }
  .heading a { padding: 14px 9px; font-weight: 600; color: var(--primary) }
  .tiles { display: flex; flex-wrap: wrap; gap: 4px; margin: 8px 0 4px }
  .tiles a { flex: 1 0 22%; display: grid; justify-items: center; gap: 2px; padding: 6px 0; border-radius: 12px; font-size: 12px; line-height: 16px; background: var(--surface); box-shadow: 0 1px 2px #1018280f }
  .tiles a:nth-child(-n+${FIRST_LINE_TILES}) { flex-basis: 30% }
  .tiles svg { width: ${DRAWING_SIZE}px; height: ${DRAWING_SIZE}px }
  .deals { margin-bottom: 4px }
  .shortcuts h2, .shortcuts .fields { display: none }
  .line small { flex: none; align-self: center; min-width: 50px; font-size: 14px }
  .profile { display: grid; gap: 4px; margin-top: 8px }
  .profile h1 { font-size: 20px; line-height: 26px }
  .profile .seller { align-items: start; gap: 16px }
  .profile .seller .muted { overflow: hidden; white-space: nowrap; text-overflow: ellipsis }
  .profile .about, .profile .reach { display: none }
  .profile .clamp { -webkit-line-clamp: 1 }
  .profile .buttons, .phone-only .buttons { padding-right: 56px }
  .standing { display: flex; align-items: center; gap: 4px; height: 48px }
  .standing p { flex: 1 }
  .standing .button { flex: none; min-width: 0; padding: 9px; background: none; color: var(--primary) }
  .awaited { width: 86px; height: 48px; border-radius: 8px; background: var(--sunken) }
  .about { display: grid; gap: 8px }
  #about { margin-top: 16px }
  .finder { display: grid; gap: 4px; padding: 4px 0 8px }
  .finder:empty { padding-top: 0 }
  .finder form { display: flex; align-items: center; gap: 8px; height: 48px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 8px; background: var(--surface); color: var(--muted) }
  .finder form svg { width: 20px; height: 20px }
  .finder input { flex: 1; height: 100%; padding: 0; border: 0; font-size: 16px; background: none; color: var(--text) }
  .finder [aria-current] span { border-color: var(--primary) }
  .finder [aria-current] span, .tonal { background: var(--primarySoft); color: var(--primary) }
  .finder i { font-style: normal; font-weight: 400 }
  .reach { display: grid; gap: 8px }
  .shut { gap: 2px }
  .shut b { display: block; text-align: center; font-size: 12px; line-height: 16px; font-weight: 600; color: var(--warning) }
  .empty .avatar { width: 72px; height: 72px }
  .grid { display: grid; gap: 8px; grid-template-columns: repeat(var(--columns, 1), 1fr) }
  .strip { display: flex; gap: 8px; margin: 0 -16px; padding: 0 16px 4px; overflow-x: auto; scrollbar-width: none }
  .card { display: flex; flex-direction: column; overflow: hidden; border-radius: 12px; background: var(--surface); box-shadow: 0 1px 2px #1018280f }
  .fold { align-items: center; justify-content: center; gap: 8px; padding: 16px; text-align: center; font-weight: 600; background: var(--primarySoft); color: var(--primary); box-shadow: none }
  .fold svg { width: 40px; height: 40px }
  .strip .card { flex: none; width: 132px }
  .photo { position: relative; padding-top: 100%; content-visibility: auto }
  .photo img { position: absolute; top: 0; width: 100%; height: 100%; object-fit: cover }
  .photo .tag { position: absolute; top: 8px; left: 8px }
  .faded img { opacity: .5 }
  .words { flex: 1; display: flex; flex-direction: column; gap: 2px; padding: 8px }
  .words p { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 6px }
  .words strong { font-size: 17px; line-height: 24px }
  .strip strong { font-size: 16px; line-height: 22px; font-weight: 600 }
  .clamp { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden }
  .strip .clamp { -webkit-line-clamp: 1 }
  .place { display: flex; margin-top: auto; padding-top: 4px; white-space: nowrap }
  .place span { overflow: hidden; text-overflow: ellipsis }
  .place span + span { flex: 1 0 auto; padding-right: 4px }`;

const ON_DESKTOP = `
  header { padding-top: 8px; border: 0; background: none }
  .name, .filters { display: none }
  .search { margin-left: 8px; border: 1px solid var(--border); background: var(--surface) }
  .title { font-size: 20px }
  .tabs { display: block; order: 0; border-top: 0; border-bottom: 1px solid var(--border) }
  .tabs.home { margin-top: 0 }
  .tabs div { gap: 4px; max-width: ${WIDEST}px; margin: auto; padding: 8px 16px }
  .tabs a { flex: none; flex-direction: row; gap: 8px; height: 48px; padding: 0 16px; border-radius: 8px; font-size: 14px }
  .tabs i { width: auto }
  .tabs [aria-current] { background: var(--primarySoft) }
  .tabs .brand { display: flex; margin-right: auto; padding: 0; font-size: 20px; font-weight: 700; color: var(--primary) }
  .trail { display: flex; align-items: center; gap: 2px; color: var(--muted) }
  .trail svg { width: 16px; height: 16px }
  .trail a { padding: 14px 9px; font-weight: 600; color: var(--primary) }
  .tiles a:nth-child(n) { flex-basis: 12% }
  .line { flex-wrap: wrap }
  .line small { width: 100% }
  footer .wide { display: grid; grid-template-columns: ${PHOTO_STAGE.desktopShare * 100}% 1fr; gap: 24px; align-items: center }
  .reminder { display: block; font-size: 16px; font-weight: 600 }

  .item { display: grid; grid-template: auto 1fr / ${PHOTO_STAGE.desktopShare * 100}% 1fr; gap: 16px 24px; align-items: start; padding: 16px }
  .stage { height: ${PHOTO_STAGE.desktopHeight}px; border-radius: 12px }
  .side { grid-area: 1 / 2 / 3 }
  .offer { border-radius: 12px }
  .stack { gap: 16px; padding: 0 }

  .split { display: grid; grid-template-columns: calc(var(--side) - 20px) 1fr; column-gap: 20px; align-items: start }
  .shortcuts { display: grid; gap: 8px; margin-top: 8px; padding: 16px; border-radius: 12px; background: var(--surface) }
  .shortcuts h2, .shortcuts .fields { display: grid }
  .shortcuts nav { display: none }
  .tabs .search { margin: 0 12px }
  .profile { gap: 8px; padding: 16px; border-radius: 12px; background: var(--surface) }
  .profile .about, .profile .reach { display: grid }
  .profile .clamp, .standing .button, #about, .phone-only { display: none }
  .finder { padding-top: 8px }
  .finder:empty { padding-top: 8px }
  .strip { overflow: hidden; margin: 0; padding: 0 0 4px }
  .strip .card { width: calc((100% + 8px) / var(--fitting) - 8px) }`;

const scoped = (rules: string) => rules.replace(/^\s*([^{\n]+?) \{/gm, (_, list: string) => `${list.replace(/(^|, )/g, `$1${VIEW} `)}{`);
const from = (width: number, rules: string) => `@media (min-width:${width}px){${scoped(rules)}}`;

const columns = COLUMN_STEPS.map((width, i) => from(width, `main { --columns: ${i + 2} }`));
const besideSidebar = Object.entries(SIDEBAR_WIDTH).flatMap(([name, side]) =>
  [DESKTOP, ...COLUMN_STEPS.map(step => step + side).filter(width => width > DESKTOP && width <= WIDEST)].map(width =>
    from(width, `.by-${name} { --side: ${side}px; --columns: ${gridColumns(width - side)} }`)
  )
);
const stripCards = [5, 6, 7].map(count => from(count * 160 + 24, `.strip { --fitting: ${count} }`));
const rules = [scoped(COMMON), ...columns, from(DESKTOP, ON_DESKTOP), ...besideSidebar, ...stripCards].join('');

const painted = (palette: Palette) =>
  `${VIEW}{${Object.entries(palette)
    .flatMap(([tint, colour]) => (rules.includes(`--${tint})`) || ['background', 'text'].includes(tint) ? `--${tint}:${colour}` : []))
    .join(';')}}`;

/** Inline, since a second request would cost a round trip. The app is laid out beneath the view, unseen, until it is removed. */
export const SERVER_PAGE_STYLE = `
  ${painted(PALETTES.light)}
  @media (prefers-color-scheme:dark){${painted(PALETTES.dark)}}
  ${VIEW}{position:fixed;top:0;right:0;bottom:0;left:0;z-index:1;display:flex;flex-direction:column;overflow-wrap:anywhere;
    font:14px/20px -apple-system,BlinkMacSystemFont,"Segoe UI",Roboto,Helvetica,Arial,sans-serif;background:var(--background);color:var(--text)}
  ${VIEW}~#root{visibility:hidden}
  @media (scripting:none){${VIEW} .awaited{display:none}${VIEW} .reach .buttons{padding:0!important}}
  ${rules}`.replace(/\s*\n\s*|(?<=[:;,{]) | (?=})/g, '');
