import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { asFile, pictureFiles } from './editor';

const GOODS = [
  'Robe longue',
  'Chemise en lin',
  'Super wax Vlisco',
  'Baskets Puma',
  'Sandales en cuir',
  'Tecno Spark 10',
  'Ordinateur portable HP',
  'Parfum Lattafa',
  'Matelas deux places',
  'Ventilateur sur pied, silencieux, à trois vitesses, avec minuterie et hauteur réglable',
];

/**
 * A trader's goods. STALL_PHOTOS names a folder of JPEG files to use in place of drawn pictures, and STALL_TITLES a file with a title on
 * each line. Either is gone through again if it holds too few.
 */
export async function stallOf(count: number) {
  const { STALL_PHOTOS: folder, STALL_TITLES: list } = process.env;
  const files = folder
    ? readdirSync(folder)
        .filter(name => /\.jpe?g$/i.test(name))
        .map(name => asFile(readFileSync(path.join(folder, name)), name))
    : await pictureFiles(count);
  const titles = list
    ? readFileSync(list, 'utf8')
        .trim()
        .split(/\s*\n\s*/)
    : ['A', 'B', 'C', 'D'].flatMap(model => GOODS.map(name => `${name}, modèle ${model}`));
  return Array.from({ length: count }, (_, index) => ({
    file: files[index % files.length],
    title: titles[index % titles.length],
    francs: 20_000 + 5000 * index,
  }));
}
