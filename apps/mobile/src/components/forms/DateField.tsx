import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/design-system';
import { useServices } from '@/services/ServicesContext';
import type { DatePickerProps } from '@/services/types';
import { formatDate, formatDateTime, formatRelativeDate } from '@/utils/dateFormat';
import { getToday, toTimestamp, toWallTime } from '@/utils/dates';

import { Touchable } from '../controls/Touchable';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldFrame, useInputBoxStyle } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const MODES = {
  date: {
    formatValue: (date: string) => formatRelativeDate(date, formatDate),
    getInitialValue: getToday,
  },
  datetime: {
    formatValue: (wallTime: string) => formatDateTime(toTimestamp(wallTime)),
    getInitialValue: () => toWallTime(Date.now()),
  },
};

type DateFieldProps<TInput extends FieldValues> = FieldProps<TInput> &
  Partial<Pick<DatePickerProps, 'mode' | 'minimumDate' | 'maximumDate'>>;

/** Holds a date, or a wall time in datetime mode. An empty string means no choice yet. */
export function DateField<TInput extends FieldValues>(props: DateFieldProps<TInput>) {
  const { form, name, label, hint, mode = 'date', ...dateLimits } = props;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { value, error, onChange } = useField(form, name);
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused: isOpen, hasError: Boolean(error) });
  const text = value ? MODES[mode].formatValue(value) : t('forms.chooseDate');

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[boxStyle, styles.box]}
      >
        <Text fill color={value ? 'text' : 'placeholderText'}>
          {text}
        </Text>
        <Icon name="calendar-outline" size={18} color="secondaryText" />
      </Touchable>
      {isOpen && (
        <DatePicker
          title={label}
          mode={mode}
          value={value || MODES[mode].getInitialValue()}
          {...dateLimits}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
