import type { PropertyResponse } from '@roostdesk/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isRefusal, normalizeError } from '@/api/errors';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Section } from '@/components/layout/Section';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryGate } from '@/components/states/QueryGate';
import { goBack } from '@/utils/navigation';

import { useCreateRoomBatchMutation, useRoomsQuery } from '../hooks/roomQueries';
import { floorLayoutSchema, listPlannedRooms, planFloors, roomBatchSchema } from '../roomBatch';
import { RoomBatchPreview } from './RoomBatchPreview';
import { RoomEntryModeControl, type RoomEntryMode } from './RoomEntryModeControl';

export interface RoomFormProps {
  property: PropertyResponse;
  onModeChange(mode: RoomEntryMode): void;
}

export function RoomBatchForm(props: RoomFormProps) {
  const { t } = useTranslation();
  const roomsQuery = useRoomsQuery(props.property.id);

  return (
    <QueryGate query={roomsQuery} title={t('rooms.addRooms')} errorTitle={t('rooms.loadFailed')}>
      {(rooms) => (
        <LoadedBatchForm {...props} existingNumbers={rooms.map(({ number }) => number)} />
      )}
    </QueryGate>
  );
}

function LoadedBatchForm({
  property,
  onModeChange,
  existingNumbers,
}: RoomFormProps & { existingNumbers: string[] }) {
  const { t } = useTranslation();
  const createMutation = useCreateRoomBatchMutation();
  // After a lost response the sent rooms may exist. Skipping their numbers would add a second set.
  const isRefused = isRefusal(normalizeError(createMutation.error));
  const sentRooms = isRefused ? [] : (createMutation.variables?.rooms ?? []);
  const skippedNumbers = existingNumbers.filter(
    (number) => !sentRooms.some((room) => room.number === number),
  );
  const form = useAppForm({
    schema: roomBatchSchema,
    defaultValues: {
      firstFloor: '1',
      lastFloor: '',
      roomsPerFloor: '',
      sharing: '2',
      monthlyRent: '',
    },
    saveValues: ({ sharing, monthlyRent, ...layout }) => {
      const rooms = listPlannedRooms(planFloors(layout, skippedNumbers));
      return createMutation.mutateAsync({ propertyId: property.id, rooms, sharing, monthlyRent });
    },
    onSaved: ({ items }) => {
      showSuccessToast(t('roomBatch.saved', { count: items.length }));
      goBack();
    },
  });

  const input = useWatch({ control: form.control });
  const layout = floorLayoutSchema.safeParse(input).data;
  const floors = layout ? planFloors(layout, skippedNumbers) : [];
  const count = listPlannedRooms(floors).length;

  return (
    <FormScreen
      form={form}
      title={t('rooms.addRooms')}
      subtitle={property.name}
      toolbar={<RoomEntryModeControl form={form} value="batch" onChange={onModeChange} />}
      submitLabel={count > 0 ? t('roomBatch.save', { count }) : t('roomBatch.saveRooms')}
    >
      <EqualColumns>
        <TextField
          form={form}
          name="firstFloor"
          label={t('roomBatch.firstFloor')}
          hint={t('rooms.floorHint')}
          inputMode="numeric"
          nextField="lastFloor"
        />
        <TextField
          form={form}
          name="lastFloor"
          label={t('roomBatch.lastFloor')}
          inputMode="numeric"
          nextField="roomsPerFloor"
        />
      </EqualColumns>
      <EqualColumns>
        <TextField
          form={form}
          name="roomsPerFloor"
          label={t('roomBatch.roomsPerFloor')}
          inputMode="numeric"
          nextField="sharing"
        />
        <TextField
          form={form}
          name="sharing"
          label={t('roomBatch.sharing')}
          inputMode="numeric"
          nextField="monthlyRent"
        />
        <AmountField form={form} name="monthlyRent" label={t('rooms.rentPerBed')} />
      </EqualColumns>
      <Section title={t('roomBatch.preview')}>
        <RoomBatchPreview
          floors={floors}
          sharing={roomBatchSchema.shape.sharing.safeParse(input.sharing).data}
        />
      </Section>
    </FormScreen>
  );
}
