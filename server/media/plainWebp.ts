const FILE_HEAD = 12;
const CHUNK_HEAD = 8;
// In a lossy frame, the width and height follow six other bytes, and each has 14 bits.
const [WIDTH_AT, HEIGHT_AT, FRAME_HEAD] = [6, 8, 10];
const EDGE_BITS = 0x3fff;

/**
 * The long edge of a WebP that holds one lossy frame and at most a colour profile. Any other file gives nothing: lossless pixels,
 * transparency and animation can each need far more memory than their size says.
 */
export function plainWebpEdge(head: Buffer): number | undefined {
  const nameAt = (at: number) => head.toString('latin1', at, at + 4);
  const endOf = (at: number) => at + CHUNK_HEAD + 2 * Math.ceil(head.readUInt32LE(at + 4) / 2);
  const isChunk = (at: number, name: string) => at + CHUNK_HEAD + FRAME_HEAD <= head.length && nameAt(at) === name;
  if (nameAt(0) !== 'RIFF' || nameAt(CHUNK_HEAD) !== 'WEBP') return undefined;

  let start = FILE_HEAD;
  for (const name of ['VP8X', 'ICCP']) if (isChunk(start, name)) start = endOf(start);
  if (!isChunk(start, 'VP8 ') || endOf(start) !== endOf(0)) return undefined;
  return Math.max(...[WIDTH_AT, HEIGHT_AT].map(at => head.readUInt16LE(start + CHUNK_HEAD + at) & EDGE_BITS));
}
