import { SummaryLine } from '@/components/display/SummaryLine';
import { formatPaise, toPaise } from '@/utils/money';

export function SubtractedLine({ label, amount }: { label: string; amount: string }) {
  return <SummaryLine label={label} value={formatPaise(-toPaise(amount))} />;
}
