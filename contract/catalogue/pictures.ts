import type { CategoryId } from './table';

/** Filled outlines on a square of `DRAWING_SIZE`, from the back to the front. Like photos, they are the same in both themes. */
export type Layers = readonly (readonly [fill: string, path: string])[];
export const DRAWING_SIZE = 40;

const disc = (x: number, y: number, r: number) => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const waxDiscs = (r: number) => [11, 20, 29].map(x => disc(x, 11, r) + disc(x, 21, r)).join('');

export const CATEGORY_PICTURES: Record<CategoryId, Layers> = {
  fashion: [
    ['#E0457B', 'M14 2h3q3 5 6 0h3l2 8-3 7 9 18q-14 6-28 0l9-18-3-7z'],
    ['#B82A5E', 'M18 19l-4 18.5h2.5zM22 19l4 18.5h-2.5z'],
    ['#FFC845', 'M14.5 15.5h11l.3 3H14.2z'],
  ],
  wax: [
    ['#1B8A6B', 'M6 31h28a3 3 0 0 1 0 6H6a3 3 0 0 1 0-6'],
    ['#D9442E', 'M6 26h28a3 3 0 0 1 0 6H6a3 3 0 0 1 0-6'],
    ['#FFB300', 'M7 4h26q3 0 3 3v18q0 3-3 3H7q-3 0-3-3V7q0-3 3-3'],
    ['#1F4FA8', waxDiscs(4)],
    ['#FFF3D6', waxDiscs(1.5)],
  ],
  shoes: [
    ['#F0642F', 'M3 11q6 6 12-2l3 1q4 9 14 11 6 1 6 7H2z'],
    ['#FFF3D6', 'M15 17l4-4 1 2-4 3zM19 20l3-3 2 1-4 3zM23 22l3-3 2 1-4 3z'],
    ['#C9D1DB', 'M2 27h36v2q0 3-3 3H5q-3 0-3-3'],
  ],
  phones: [
    ['#56637A', 'M14 2h12q4 0 4 4v28q0 4-4 4H14q-4 0-4-4V6q0-4 4-4'],
    ['#45C2F0', 'M12 6h16v27H12z'],
    ['#7B5BE0', 'M12 26q9 0 16-13v20H12z'],
    ['#FFF3D6', disc(17, 12, 2.5)],
  ],
  computers: [
    ['#56637A', 'M7 7h26q2 0 2 2v20H5V9q0-2 2-2'],
    ['#3FCFB4', 'M7 9h26v18H7z'],
    ['#1B8A6B', 'M7 27l9-11 6 7 4-4 7 8z'],
    ['#AEB8C6', 'M0 29h40q0 4-4 4H4q-4 0-4-4'],
  ],
  perfume: [
    ['#E0A526', 'M15 2h10v7h-2v5h-6V9h-2z'],
    ['#B57BE8', 'M13 13h14q7 2 7 12t-6 13H12Q6 35 6 25t7-12'],
    ['#8A4BCB', 'M6 24h28q0 11-6 14H12Q6 35 6 24'],
    ['#FFF3D6', 'M15 21h10v8H15z'],
  ],
  home: [
    ['#9A6A3C', 'M6 30h3v5H6zM31 30h3v5h-3z'],
    ['#3D86D9', 'M10 8h20q5 0 5 5v14H5V13q0-5 5-5'],
    ['#2563B0', 'M1 20a3.5 3.5 0 0 1 7 0v4h24v-4a3.5 3.5 0 0 1 7 0v11H1z'],
    ['#FFC845', 'M11 15l9-1 1 9-9 1z'],
  ],
};

/** A phone shows this many tiles on the first line, and the others on the second. */
export const FIRST_LINE_TILES = 3;
