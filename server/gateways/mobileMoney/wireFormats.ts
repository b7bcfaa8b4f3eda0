import { constants, createPublicKey, publicEncrypt, type KeyObject } from 'node:crypto';

// M-Pesa finds a payment only by an id of 21 to 32 letters and digits. Orange and Airtel take the same.
const ID_PREFIX = 'marketplace';

export const transactionIdOf = (reference: string): string => ID_PREFIX + reference;

export const referenceIn = (transactionId: string | undefined): string | undefined =>
  new RegExp(`^${ID_PREFIX}([a-z\\d]{1,20})$`).exec(transactionId ?? '')?.[1];

/** A Congolese number as its nine digits after `prefix`. Another country's has no wallet with these operators. */
export function walletNumber(phone: string, prefix: string): string | undefined {
  if (phone.startsWith('+243')) return prefix + phone.slice('+243'.length);
  return phone.startsWith('+') ? undefined : phone;
}

/** The text or number at a path of a JSON value of any shape. */
export function textAt(json: unknown, ...path: string[]): string | undefined {
  const value = path.reduce((within, key) => (within as Record<string, unknown> | null | undefined)?.[key], json);
  return (['string', 'number', 'boolean'].includes(typeof value) && String(value)) || undefined;
}

/** The same, if it is safe to log and store as a code or an id. */
export const codeAt = (json: unknown, ...path: string[]): string | undefined => textAt(json, ...path)?.match(/^[\w.-]{1,64}$/)?.[0];

/** Reads an RSA key as the portals give it: base64, with or without PEM's first and last lines. */
export function readPublicKey(text: string): KeyObject | undefined {
  try {
    const key = createPublicKey({ key: Buffer.from(text.replace(/-----[A-Z ]+-----|\\n/g, ''), 'base64'), format: 'der', type: 'spki' });
    return key.asymmetricKeyType === 'rsa' ? key : undefined;
  } catch {
    return undefined;
  }
}

export const encryptFor = (key: KeyObject, text: string): string =>
  publicEncrypt({ key, padding: constants.RSA_PKCS1_PADDING }, Buffer.from(text)).toString('base64');
