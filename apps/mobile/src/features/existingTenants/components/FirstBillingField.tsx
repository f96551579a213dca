import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { useField, type FieldProps } from '@/components/forms/useField';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { getRentDueDate } from '@/features/bookings/rentCalculations';
import { formatMonth, formatShortDate } from '@/utils/dateFormat';
import { getCurrentPeriod, getToday, shiftPeriod } from '@/utils/dates';

type FirstBillingFieldProps<TInput extends FieldValues> = Omit<FieldProps<TInput>, 'label'> & {
  rentDueDay: number;
  /** A check-in after the rent day is the first rent's due date. */
  checkInDate?: string;
};

/** Holds this month's period or the next. It has no default: a wrong one bills a month twice. */
export function FirstBillingField<TInput extends FieldValues>({
  form,
  name,
  rentDueDay,
  checkInDate = '',
}: FirstBillingFieldProps<TInput>) {
  const { t } = useTranslation();
  const { value, error, onChange } = useField(form, name);
  const currentPeriod = getCurrentPeriod();
  const month = formatMonth(currentPeriod);
  const options = [
    { period: shiftPeriod(currentPeriod, 1), title: t('existingTenants.rentIncluded') },
    { period: currentPeriod, title: t('existingTenants.rentNotIncluded', { month }) },
  ];

  function describeFirstRent(period: string) {
    const rentDate = getRentDueDate(period, rentDueDay);
    const dueDate = checkInDate > rentDate ? checkInDate : rentDate;
    const date = formatShortDate(dueDate);
    return dueDate <= getToday()
      ? t('existingTenants.firstRentNow', { date })
      : t('existingTenants.firstRentOn', { date });
  }

  return (
    <FieldFrame label={t('existingTenants.billingQuestion', { month })} error={error}>
      <View role="radiogroup">
        <RowGroup>
          {options.map(({ period, title }) => (
            <Touchable
              key={period}
              role="radio"
              aria-label={title}
              aria-checked={period === value}
              onPress={() => onChange(period)}
            >
              <ListRow
                title={title}
                subtitle={describeFirstRent(period)}
                leading={
                  <Icon
                    name={period === value ? 'radio-button-on' : 'radio-button-off'}
                    size={24}
                    color={period === value ? 'infoSolid' : 'secondaryText'}
                  />
                }
              />
            </Touchable>
          ))}
        </RowGroup>
      </View>
    </FieldFrame>
  );
}
