import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { languageOf, PRODUCT_NAME, type Language } from '@marketplace/contract/language';
import { Markup, markup } from '@marketplace/contract/site/markup';
import {
  APP_SCRIPTS_ID,
  SERVER_PAGE_ID,
  HIDDEN_COOKIE,
  HIDDEN_SEPARATOR,
  LISTS_COOKIE,
  PAGE_REPLIES_ID,
  type PageReply,
} from '@marketplace/contract/site/serverPage';
import { translatorFor } from '@marketplace/contract/translator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { originOf } from '../http/routes';
import { headTags, scriptJson, type Preview } from './headTags';
import { CHECK_BROWSER, OLD_BROWSER_ID, START_APP } from './startApp';
import { SERVER_PAGE_STYLE } from './style';

/** Whom a page is drawn for. It is always a guest: the session is known only to the app. */
export interface Reader {
  language: Language;
  origin: string;
  /** The `lists` cookie, which the app set on an earlier visit: see `LISTS_COOKIE`. */
  lists?: string;
  /** The ids of the shops and listings that the app asked to have left out of them. A shop named here is blocked, so none of its pages is drawn. */
  hidden: string[];
}

export const readerOf = (ctx: Context, request: FastifyRequest): Reader => ({
  language: languageOf(request.headers['accept-language']),
  origin: originOf(ctx, request),
  lists: request.cookies[LISTS_COOKIE],
  hidden: request.cookies[HIDDEN_COOKIE]?.split(HIDDEN_SEPARATOR) ?? [],
});

export const wantsPage = (request: FastifyRequest): boolean => request.headers.accept?.includes('text/html') ?? false;

export const isNotFound = (error: unknown): boolean => error instanceof RequestError && error.reply.code === 'not_found';

export interface SitePage {
  status?: number;
  /** Without one, the page asks not to be indexed. */
  preview?: Preview;
  /** Shown until the app has drawn the same screen beneath it. */
  rendered?: Markup;
  /** Someone signed in might be shown other listings. */
  forGuests?: boolean;
  /** What `rendered` was drawn from, for the app to start with. */
  replies?: PageReply[];
}

const SCRIPT_TAGS = /<script src=[^>]*><\/script>/g;

function withHeldScripts(shell: string): string {
  const scripts = `<template id="${APP_SCRIPTS_ID}">${shell.match(SCRIPT_TAGS)?.join('') ?? ''}</template>`;
  return shell
    .replace(SCRIPT_TAGS, '')
    .replace('</body>', () => `${scripts}<script>${CHECK_BROWSER}</script><script>${START_APP}</script></body>`);
}

// Each `replace` is given a function, because in a replacement string a title's "$&" would be read as a pattern.
function withRenderedPage(
  shell: string,
  ctx: Context,
  { language, lists, hidden }: Reader,
  { rendered, forGuests, replies }: SitePage
): string {
  const view = markup`
    <div id="${SERVER_PAGE_ID}"${forGuests && markup` data-for-guests`}>
      ${rendered}${ctx.settings.demo && markup`<b class="demo">${translatorFor(language)('common.demo')}</b>`}
    </div>`;
  // With either cookie, the app has been here before and keeps replies of its own.
  const data =
    replies &&
    !lists &&
    hidden.length === 0 &&
    markup`<script type="application/json" id="${PAGE_REPLIES_ID}">${scriptJson(replies)}</script>`;
  return shell
    .replace('</head>', () => `<style>${SERVER_PAGE_STYLE}</style></head>`)
    .replace('<body>', () => markup`<body>${view}${data}`.text);
}

const advice = ({ language }: Reader, cause: 'needsScript' | 'oldBrowser') => markup`
    <div style="max-width:420px;margin:auto;padding:24px;font:16px/24px sans-serif">
      <h1 style="font-size:20px">${PRODUCT_NAME}</h1>
      <p>${translatorFor(language)(`site.${cause}`)}</p>
      <a href="/" style="display:block;padding:12px 0">${translatorFor(language)('common.goHome')}</a>
    </div>`;

const needsScript = (reader: Reader) => markup`
  <noscript>${advice(reader, 'needsScript')}</noscript>
  <div id="${OLD_BROWSER_ID}" hidden>${advice(reader, 'oldBrowser')}</div>`;

/** The website's index.html, with this page's tags and server-rendered page in it. */
export async function sendPage(ctx: Context, reply: FastifyReply, page: SitePage): Promise<FastifyReply> {
  const reader = readerOf(ctx, reply.request);
  const shell = withHeldScripts(await readFile(path.join(ctx.settings.webFolder, 'index.html'), 'utf8'));
  const body = page.rendered
    ? withRenderedPage(shell, ctx, reader, page)
    : shell.replace('<body>', () => `<body>${needsScript(reader).text}`);
  const head = page.preview ? headTags(page.preview, reader) : markup`<title>${PRODUCT_NAME}</title><meta name="robots" content="noindex">`;
  return reply
    .status(page.status ?? 200)
    .type('text/html; charset=utf-8')
    .headers({ 'cache-control': 'no-cache', vary: 'accept-language, cookie', 'content-language': reader.language })
    .send(
      body
        .replace(/<html lang="\w*"/, `<html lang="${reader.language}"`)
        .replace(/<title>.*?<\/title>/, () => markup`${head}<meta name="application-name" content="${PRODUCT_NAME}">`.text)
    );
}
