import { useTranslation } from 'react-i18next';

import { spacing } from '@/design-system';
import { formatPeriod } from '@/utils/dateFormat';
import { shiftPeriod } from '@/utils/dates';

import { Text } from '../display/Text';
import { Row } from '../layout/Flex';
import { IconButton } from './IconButton';

interface MonthStepperProps {
  period: string;
  onChange(period: string): void;
}

/** The first row of a card. Its touch targets extend over the card's padding. */
export function MonthStepper({ period, onChange }: MonthStepperProps) {
  const { t } = useTranslation();

  return (
    <Row style={{ margin: -spacing.md }}>
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('common.previousMonth')}
        onPress={() => onChange(shiftPeriod(period, -1))}
      />
      <Text variant="bodyStrong" align="center" fill>
        {formatPeriod(period)}
      </Text>
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('common.nextMonth')}
        onPress={() => onChange(shiftPeriod(period, 1))}
      />
    </Row>
  );
}
