import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { goBack } from '@/utils/navigation';

import { FloorField } from '../components/FloorField';
import { RoomBatchForm, type RoomFormProps } from '../components/RoomBatchForm';
import { RoomEntryModeControl, type RoomEntryMode } from '../components/RoomEntryModeControl';
import { useCreateRoomMutation } from '../hooks/roomQueries';
import { newRoomSchema } from '../roomSchemas';

export function NewRoomScreen() {
  const { t } = useTranslation();
  const [mode, setMode] = useState<RoomEntryMode>('single');
  const RoomForm = mode === 'single' ? NewRoomForm : RoomBatchForm;

  return (
    <PropertyPrompt title={t('rooms.addRooms')} permission="manage_inventory">
      {(property) => <RoomForm property={property} onModeChange={setMode} />}
    </PropertyPrompt>
  );
}

function NewRoomForm({ property, onModeChange }: RoomFormProps) {
  const { t } = useTranslation();
  const createMutation = useCreateRoomMutation();
  const form = useAppForm({
    schema: newRoomSchema,
    defaultValues: { number: '', floor: '1', sharing: '2', monthlyRent: '' },
    saveValues: (values) => createMutation.mutateAsync({ propertyId: property.id, ...values }),
    onSaved: () => {
      showSuccessToast(t('rooms.roomSaved'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('rooms.addRooms')}
      subtitle={property.name}
      toolbar={<RoomEntryModeControl form={form} value="single" onChange={onModeChange} />}
      submitLabel={t('rooms.saveRoom')}
    >
      <EqualColumns>
        <TextField
          form={form}
          name="number"
          label={t('rooms.roomNumber')}
          autoCapitalize="characters"
          autoFocus
          nextField="floor"
        />
        <FloorField form={form} name="floor" nextField="sharing" />
      </EqualColumns>
      <EqualColumns>
        <TextField
          form={form}
          name="sharing"
          label={t('rooms.sharing')}
          inputMode="numeric"
          nextField="monthlyRent"
        />
        <AmountField form={form} name="monthlyRent" label={t('rooms.rentPerBed')} />
      </EqualColumns>
      <Text variant="small" color="secondaryText">
        {t('rooms.newRoomHint')}
      </Text>
    </FormScreen>
  );
}
