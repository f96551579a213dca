import type { ColorName } from '@/design-system';

import { Row } from '../layout/Flex';
import { Text } from './Text';

interface SummaryLineProps {
  label: string;
  value: string;
  isTotal?: boolean;
  color?: ColorName;
}

/** One line of a bill: a label on the left and its value on the right. */
export function SummaryLine({ label, value, isTotal = false, color }: SummaryLineProps) {
  return (
    <Row accessible aria-label={`${label}: ${value}`}>
      <Text
        fill
        variant={isTotal ? 'heading' : 'body'}
        color={color ?? (isTotal ? 'text' : 'secondaryText')}
      >
        {label}
      </Text>
      <Text
        variant={isTotal ? 'heading' : 'bodyStrong'}
        color={color}
        align="right"
        style={{ maxWidth: '65%' }}
      >
        {value}
      </Text>
    </Row>
  );
}
