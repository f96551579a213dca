import type { TenantSearchResult } from '@roostdesk/contracts';

import { removePhoneSeparators } from '@/utils/phone';

const MIN_PHONE_DIGIT_COUNT = 4;
const DIALING_PREFIX = /^(?:0091|91)?0?/;

function matchesPhone(phoneNumber: string, text: string): boolean {
  const digits = removePhoneSeparators(text).replace(/^\+/, '');
  const nationalDigits = digits.replace(DIALING_PREFIX, '');
  return (
    (digits.length >= MIN_PHONE_DIGIT_COUNT && phoneNumber.includes(digits)) ||
    (nationalDigits.length >= MIN_PHONE_DIGIT_COUNT && phoneNumber.startsWith(nationalDigits))
  );
}

/** Applies the server's search rules to cached `tenants`. */
export function matchTenants(tenants: TenantSearchResult[], text: string): TenantSearchResult[] {
  const words = text.toLowerCase().split(/\s+/);
  return tenants
    .filter(
      ({ tenantName, tenantPhone }) =>
        words.every((word) => tenantName.toLowerCase().includes(word)) ||
        matchesPhone(tenantPhone, text),
    )
    .sort((first, second) => first.tenantName.localeCompare(second.tenantName));
}
