import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Sheet } from '@/components/overlays/Sheet';
import type { DatePickerProps } from '@/services/types';

export function BrowserDatePicker(props: DatePickerProps) {
  const { title, mode, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const [value, setValue] = useState(props.value);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button label={t('common.done')} isDisabled={!value} onPress={() => onConfirm(value)} />
      }
    >
      <input
        data-testid="date-picker-input"
        type={mode === 'date' ? 'date' : 'datetime-local'}
        value={value}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setValue(event.target.value)}
        style={{ font: '17px system-ui', padding: 12 }}
      />
    </Sheet>
  );
}
