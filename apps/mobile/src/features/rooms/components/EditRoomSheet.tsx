import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { pickChanges } from '@/utils/pickChanges';

import { useUpdateRoomMutation } from '../hooks/roomQueries';
import { roomSchema } from '../roomSchemas';
import { FloorField } from './FloorField';
import type { RoomSheetProps } from './roomSheetTypes';

export function EditRoomSheet({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const updateMutation = useUpdateRoomMutation(room.id);
  const [originalRoom] = useState(room);
  const form = useAppForm({
    schema: roomSchema,
    defaultValues: { number: room.number, floor: String(room.floor) },
    saveValues: (values) => updateMutation.mutateAsync(pickChanges(originalRoom, values)),
    onSaved: () => {
      showSuccessToast(t('rooms.roomSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('rooms.editRoom')}
      subtitle={room.propertyName}
      submitLabel={t('rooms.saveRoom')}
      onClose={onClose}
    >
      <EqualColumns>
        <TextField
          form={form}
          name="number"
          label={t('rooms.roomNumber')}
          autoCapitalize="characters"
          nextField="floor"
        />
        <FloorField form={form} name="floor" />
      </EqualColumns>
    </FormSheet>
  );
}
