import { spacing } from '@/design-system';

import { Text } from '../display/Text';
import { Row } from '../layout/Flex';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  onStep(step: -1 | 1): void;
}

/** A row of a card. Its touch targets extend over the card's padding. */
export function Stepper({ label, previousLabel, nextLabel, onStep }: StepperProps) {
  return (
    <Row style={{ margin: -spacing.md }}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={previousLabel}
        onPress={() => onStep(-1)}
      />
      <Text variant="bodyStrong" align="center" fill>
        {label}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={nextLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
