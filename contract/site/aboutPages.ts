/** The site's own pages, which the server draws from Markdown. */
export const ABOUT_PAGES = ['help', 'safety', 'forbidden', 'terms', 'privacy', 'legal', 'delete-account'] as const;
export type AboutPage = (typeof ABOUT_PAGES)[number];

export const aboutPath = (page: AboutPage, language: string): string => `/about/${language}/${page}`;
