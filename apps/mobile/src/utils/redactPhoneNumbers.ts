// ASCII digits, those of the Indian scripts from Devanagari to Malayalam, and full-width ones.
const DIGIT = '[0-9०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯０-９]';
// Punctuation, invisible direction marks, and their percent-encoded or backslash-escaped forms.
const SEPARATOR = String.raw`[\s().,/_+\-\u00b7\u200b-\u2015\u202a-\u202e\u2212]|%[0-9a-f]{2}|\\u[0-9a-f]{4}|\\[nt]`;
const TEN_OR_MORE_DIGITS = new RegExp(`${DIGIT}(?:(?:${SEPARATOR}){0,6}${DIGIT}){9,}`, 'gi');

/** Replaces each sequence of ten or more digits in `text`, however it is grouped. */
export function redactPhoneNumbers(text: string): string {
  return text.replace(TEN_OR_MORE_DIGITS, '[redacted]');
}
