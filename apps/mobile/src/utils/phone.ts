import { normalizeDigits } from './text';

export const COUNTRY_CODE = '+91';

// Contact apps wrap copied numbers in invisible direction marks (U+200E to U+202E).
const SEPARATORS = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g;
const PHONE_NUMBER = /^(?:\+91|0091|91)?0?([1-9]\d{9})$/;

export function removePhoneSeparators(text: string): string {
  return normalizeDigits(text).replace(SEPARATORS, '');
}

/** Returns the ten national digits, or null if `text` is not an Indian phone number. */
export function parsePhoneNumber(text: string): string | null {
  return PHONE_NUMBER.exec(removePhoneSeparators(text))?.[1] ?? null;
}

export function formatPhoneNumber(phoneNumber: string): string {
  return `${phoneNumber.slice(0, 5)} ${phoneNumber.slice(5)}`;
}
