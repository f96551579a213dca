/** Meter readings are integer hundredths of a unit, so that they subtract exactly. */
import { parseAmount } from '@/utils/money';

const HUNDREDTHS_PER_UNIT = 100;
const MAX_READING = 99_999_999 * HUNDREDTHS_PER_UNIT;

export interface MeterInput {
  previousReading: string;
  reading: string;
  rate: string;
}

export interface ElectricityBill {
  unitCount: number;
  ratePaise: number;
  costPaise: number;
}

/** Returns null if `text` is not a reading. It is typed like an amount, with up to two decimals. */
export function parseReading(text: string): number | null {
  const reading = parseAmount(text);
  return reading !== null && reading <= MAX_READING ? reading : null;
}

/** Converts hundredths of a unit to an API decimal string. */
export function serializeReading(reading: number): string {
  return (reading / HUNDREDTHS_PER_UNIT).toFixed(2);
}

/** Formats an API decimal string as the meter shows it: "1250.50" is "1250.5". */
export function formatReading(reading: string): string {
  return String(Number(reading));
}

/** Returns null until `input` is valid and costs at least one paisa. */
export function calculateBill(input: MeterInput): ElectricityBill | null {
  const previousReading = parseReading(input.previousReading);
  const reading = parseReading(input.reading);
  const ratePaise = parseAmount(input.rate);
  if (previousReading === null || reading === null || ratePaise === null) {
    return null;
  }
  const usage = reading - previousReading;
  const costPaise = Math.round((usage * ratePaise) / HUNDREDTHS_PER_UNIT);
  return costPaise > 0 ? { unitCount: usage / HUNDREDTHS_PER_UNIT, ratePaise, costPaise } : null;
}

/** Splits `totalPaise` into `shareCount` parts. The first parts take one leftover paisa each. */
export function splitEqually(totalPaise: number, shareCount: number): number[] {
  const basePaise = Math.floor(totalPaise / shareCount);
  const leftoverPaise = totalPaise % shareCount;
  return Array.from(
    { length: shareCount },
    (_, index) => basePaise + (index < leftoverPaise ? 1 : 0),
  );
}
