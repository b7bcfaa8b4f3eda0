/** How many of a file's first bytes tell its format. */
export const HEAD_BYTES = 32;

/** An iPhone's own picture format, which neither the server nor most browsers can decode. AVIF shares its container. */
export function isHeic(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(4, HEAD_BYTES));
  return head.startsWith('ftyp') && /he(?:i[cxms]|v[cx])/.test(head);
}

export const isJpeg = (bytes: Uint8Array): boolean => bytes[0] === 0xff && bytes[1] === 0xd8 && bytes[2] === 0xff;

/** Some programs leave it out, and decoders then refuse a picture that is otherwise whole. */
export const JPEG_END_MARKER = Uint8Array.of(0xff, 0xd9);
