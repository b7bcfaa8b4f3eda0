import { compactDecrypt, CompactEncrypt } from 'jose';

/** Encrypts a text under a key of 32 bytes, given in base64url. */
export const seal = (key: string, text: string): Promise<string> =>
  new CompactEncrypt(Buffer.from(text)).setProtectedHeader({ alg: 'dir', enc: 'A256GCM' }).encrypt(Buffer.from(key, 'base64url'));

/** Gives nothing for a text that is damaged, or was sealed under another key. */
export const unseal = (key: string, sealed: string): Promise<string | undefined> =>
  compactDecrypt(sealed, Buffer.from(key, 'base64url')).then(
    ({ plaintext }) => Buffer.from(plaintext).toString(),
    () => undefined
  );
