import { toDecimal } from '@/utils/money';

/** Payment apps refuse a longer transaction note. */
const MAX_NOTE_LENGTH = 50;

interface UpiPayment {
  upiId: string;
  payeeName: string;
  amountPaise: number;
  note: string;
}

export function buildUpiLink({ upiId, payeeName, amountPaise, note }: UpiPayment): string {
  // The server allows only URL-safe characters in upiId, and its "@" is valid in a query.
  const parameters = [
    `pa=${upiId}`,
    `pn=${encodeURIComponent(payeeName)}`,
    `am=${toDecimal(amountPaise)}`,
    'cu=INR',
    `tn=${encodeURIComponent(Array.from(note).slice(0, MAX_NOTE_LENGTH).join(''))}`,
  ];
  return `upi://pay?${parameters.join('&')}`;
}
