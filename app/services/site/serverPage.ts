/** Only the website has a server-rendered page drawn by the server. */
export const replaceServerPage = (_isLoading: () => boolean, _onceGone: () => void): (() => void) | undefined => undefined;

export const prepareNextServerPage = (_lists: string, _hidden: string): void => undefined;
