import type { PageReply } from '@marketplace/contract/site/serverPage';

export const pageReplies = (): PageReply[] => [];

/** Does nothing on a phone: only the website starts from a server-rendered page. */
export const replaceServerPage = (_isLoading: () => boolean, _onceGone: () => void): (() => void) | undefined => undefined;

export const prepareNextServerPage = (_lists: string, _hidden: string): void => undefined;
