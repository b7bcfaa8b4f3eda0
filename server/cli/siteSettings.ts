import { isUtf8 } from 'node:buffer';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { LANGUAGES } from '@marketplace/contract/language';
import { ABOUT_PAGES } from '@marketplace/contract/site/aboutPages';
import { z } from 'zod';
import { SetupError } from '../db/setupError';

const place = z
  .string()
  .transform(given => path.resolve(given))
  .optional();

export const SITE_SETTINGS = {
  // Only checked here: `PRODUCT_NAME` reads it. It must leave room for a code in one text.
  SITE_NAME: z.string().min(2).max(24).optional().describe("the marketplace's name, of 2 to 24 characters"),
  SITE_LOGO: place.describe("the file of the marketplace's logo"),
  PAGES_DIR: place.describe('the folder of your own pages'),
};

export async function tryLogo(file: string): Promise<void> {
  const { default: sharp } = await import('sharp');
  await sharp(file)
    .stats()
    .catch((error: Error) => {
      throw new SetupError(`SITE_LOGO must be a PNG, JPEG, WebP or SVG picture (${error.message})`);
    });
}

/** A misnamed page would otherwise be ignored, and ours shown in its place. */
export async function tryPages(folder: string): Promise<void> {
  const known = LANGUAGES.flatMap(language => ABOUT_PAGES.map(page => path.join(language, `${page}.md`)));
  const names = await readdir(folder, { recursive: true }).catch((error: Error) => {
    throw new SetupError(`PAGES_DIR cannot be read (${error.message})`);
  });
  for (const name of names.filter(each => /\.md$/i.test(each))) {
    if (!known.includes(name)) throw new SetupError(`PAGES_DIR holds ${name}, which is none of the site's pages: ${known.join(', ')}`);
    if (!isUtf8(await readFile(path.join(folder, name)))) throw new SetupError(`PAGES_DIR's ${name} must be saved as UTF-8`);
  }
}
