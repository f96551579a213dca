import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { goBack } from '@/utils/navigation';

import { useCreateRoomMutation } from '../hooks/roomQueries';
import { newRoomSchema } from '../roomSchemas';

export function NewRoomScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('rooms.addRooms')} permission="manage_inventory">
      {(property) => <NewRoomForm property={property} />}
    </PropertyPrompt>
  );
}

function NewRoomForm({ property }: { property: PropertyResponse }) {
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
        <TextField
          form={form}
          name="floor"
          label={t('rooms.floor')}
          hint={t('rooms.floorHint')}
          inputMode="numeric"
          nextField="sharing"
        />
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
