import { readPhone } from '../phone';
import { plainNumberText } from '../text';
import { readAs } from './fields';

/** Apart from the other fields because it brings libphonenumber's metadata with it. */
export const phone = readAs(readPhone, 'phone_invalid');

export const phoneCode = readAs(typed => /^\d{6}$/.exec(plainNumberText(typed).replace(/[\s-]/g, ''))?.[0], 'invalid');
