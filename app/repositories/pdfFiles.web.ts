/** The browser prints by itself, so the website keeps no file. */
export function erasePdfs(): void {}
