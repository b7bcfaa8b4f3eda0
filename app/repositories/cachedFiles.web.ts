/** The website keeps no such files: the browser prints by itself, and its picker copies nothing. */
export function eraseCachedFiles(): void {}
