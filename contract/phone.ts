import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { plainNumberText } from './text';

export const DEFAULT_CALLING_CODE = '243';
const CONGO_NATIONAL_DIGITS = 9;

/** Reads a mobile number as typed or pasted and gives it in E.164, or null. It is Congolese unless it says otherwise. */
export function readPhone(typed: string, callingCode: string = DEFAULT_CALLING_CODE): string | null {
  const text = plainNumberText(typed);
  // Letters are refused here, because libphonenumber would skip a letter O typed for a zero and accept the rest.
  if (/[^\d\s+().\-‐-―]/.test(text)) return null;
  const digits = text.replace(/[^\d+]/g, '').replace(/^00/, '+');
  try {
    const number = parsePhoneNumberFromString(digits, { defaultCallingCode: callingCode, extract: false });
    if (!number?.isValid()) return null;
    const isOldForm = number.countryCallingCode === DEFAULT_CALLING_CODE && number.nationalNumber.length !== CONGO_NATIONAL_DIGITS;
    return isOldForm ? null : number.number;
  } catch {
    // The library throws for a calling code that no country has.
    return null;
  }
}

export const phoneText = (e164: string): string => parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
