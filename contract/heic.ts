/** How many of a file's first bytes `isHeic` reads. */
export const HEIC_HEAD_BYTES = 32;

/** An iPhone's own picture format, which neither the server nor most browsers can decode. AVIF shares its container. */
export function isHeic(bytes: Uint8Array): boolean {
  const head = String.fromCharCode(...bytes.subarray(4, HEIC_HEAD_BYTES));
  return head.startsWith('ftyp') && /he(?:i[cxms]|v[cx])/.test(head);
}
