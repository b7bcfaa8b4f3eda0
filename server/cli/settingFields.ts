import { z } from 'zod';

export const list = z.string().transform(text => text.split(/[\s,]+/).filter(Boolean));

/** Encrypted, or never leaving this machine. */
export const isSecure = (url: URL): boolean => url.protocol === 'https:' || ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
