import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { usePalette } from '@/design-system';

import type { DatePickerProps } from '../types';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', datetime: "yyyy-MM-dd'T'HH:mm" };

function getDateLimits({ minimumDate, maximumDate }: DatePickerProps) {
  return {
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? endOfDay(parseISO(maximumDate)) : undefined,
  };
}

/** A picker shows the nearest allowed date, but reports no change for it. */
function getInitialDate(props: DatePickerProps): Date {
  const date = parseISO(props.value);
  const { minimumDate, maximumDate } = getDateLimits(props);
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Android has no combined picker, so datetime mode shows the date dialog, then the time dialog. */
function AndroidDatePicker(props: DatePickerProps) {
  const { mode, onConfirm, onDismiss } = props;
  const confirmDate = (date: Date) => onConfirm(format(date, VALUE_PATTERNS[mode]));

  function openTimeDialog(day: Date) {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: day,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss,
      onError: onDismiss,
    });
  }

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(props),
      ...getDateLimits(props),
      onValueChange: (_event, date) => (mode === 'date' ? confirmDate(date) : openTimeDialog(date)),
      onDismiss,
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDateDialog();
  }, []);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const { title, mode, onConfirm, onDismiss } = props;
  const { t, i18n } = useTranslation();
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(() => getInitialDate(props));
  const confirmSelection = () => onConfirm(format(selectedDate, VALUE_PATTERNS[mode]));

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={confirmSelection} />}
    >
      <DateTimePicker
        mode={mode}
        display="inline"
        accentColor={palette.infoSolid}
        locale={`${i18n.language}-IN`}
        value={selectedDate}
        {...getDateLimits(props)}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
