/** Only the website has a first view drawn by the server. */
export const replaceFirstView = (_isLoading: () => boolean, _onceGone: () => void): (() => void) | undefined => undefined;

export const prepareNextFirstView = (_lists: string, _hidden: string): void => undefined;
