const DEVANAGARI_DIGITS = '०१२३४५६७८९';

/** Converts the digits that a Hindi keyboard types to ASCII. */
export function normalizeDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(DEVANAGARI_DIGITS.indexOf(digit)));
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts of a subtitle with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Puts each non-empty part of a subtitle on its own line. */
export function joinLines(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\n');
}
