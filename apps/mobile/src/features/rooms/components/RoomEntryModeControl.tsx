import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import type { FormSubmission } from '@/components/forms/useAppForm';

export type RoomEntryMode = 'single' | 'batch';

interface RoomEntryModeControlProps {
  /** The form that a change of mode discards. */
  form: FormSubmission;
  value: RoomEntryMode;
  onChange(mode: RoomEntryMode): void;
}

export function RoomEntryModeControl({ form, value, onChange }: RoomEntryModeControlProps) {
  const { t } = useTranslation();

  async function requestChange(mode: RoomEntryMode) {
    if (mode !== value && (await form.confirmDiscard())) {
      onChange(mode);
    }
  }

  return (
    <SegmentedControl
      options={[
        { value: 'single', label: t('roomBatch.oneRoom') },
        { value: 'batch', label: t('roomBatch.manyRooms') },
      ]}
      value={value}
      onChange={requestChange}
    />
  );
}
