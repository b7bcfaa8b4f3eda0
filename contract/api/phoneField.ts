import { CODE_DIGITS, LONG_CODE_DIGITS, withoutSeparators } from '../accounts/phoneCodes';
import { readPhone } from '../phone';
import { readAs } from './fields';

/** In its own file because importing it bundles libphonenumber's metadata. */
export const phone = readAs(readPhone, 'phone_invalid');

const codeOf = (...lengths: number[]) =>
  readAs(typed => {
    const code = withoutSeparators(typed);
    return /^\d+$/.test(code) && lengths.includes(code.length) ? code : undefined;
  }, 'invalid');

export const phoneCode = codeOf(CODE_DIGITS);
export const signInCode = codeOf(CODE_DIGITS, LONG_CODE_DIGITS);
