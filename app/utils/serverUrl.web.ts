/** The website is served by the server that it talks to. */
export const serverUrl = (path = ''): string => window.location.origin + path;
