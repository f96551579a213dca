import { useTranslation } from 'react-i18next';

import { formatPeriod } from '@/utils/dateFormat';
import { shiftPeriod } from '@/utils/dates';

import { Stepper } from './Stepper';

interface MonthStepperProps {
  period: string;
  onChange(period: string): void;
}

export function MonthStepper({ period, onChange }: MonthStepperProps) {
  const { t } = useTranslation();

  return (
    <Stepper
      label={formatPeriod(period)}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      onStep={(step) => onChange(shiftPeriod(period, step))}
    />
  );
}
