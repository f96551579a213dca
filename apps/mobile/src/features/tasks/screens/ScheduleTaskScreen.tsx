import type { PropertyResponse, TaskModule } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { AssetField, AssigneeField } from '@/features/work/components/WorkSelectFields';
import { getToday } from '@/utils/dates';
import { goBack } from '@/utils/navigation';

import { RoomsField } from '../components/RoomsField';
import { RecurrenceField, TaskTypeField } from '../components/TaskFields';
import { useScheduleTasksMutation } from '../hooks/taskMutations';
import { LOCATIONS, scheduleSchema } from '../taskSchemas';

const paramsSchema = z.object({
  module: z.enum(['housekeeping', 'maintenance']).catch('housekeeping'),
  dueDate: z.iso.date().catch(getToday),
  assetId: z.string().catch(''),
});

export function ScheduleTaskScreen() {
  const { t } = useTranslation();
  const params = paramsSchema.parse(useLocalSearchParams());

  return (
    <PropertyPrompt title={t(`tasks.scheduleTitles.${params.module}`)} permission="manage_work">
      {(property) => <ScheduleForm property={property} {...params} />}
    </PropertyPrompt>
  );
}

interface ScheduleFormProps {
  property: PropertyResponse;
  module: TaskModule;
  dueDate: string;
  assetId: string;
}

function ScheduleForm({ property, module, ...initialValues }: ScheduleFormProps) {
  const { t } = useTranslation();
  const scheduleMutation = useScheduleTasksMutation();
  const propertyId = property.id;
  const form = useAppForm({
    schema: scheduleSchema,
    defaultValues: {
      type: '',
      location: module === 'housekeeping' ? 'rooms' : 'asset',
      roomIds: [],
      assigneeId: '',
      recurrence: 'none',
      ...initialValues,
    },
    saveValues: (values) => scheduleMutation.mutateAsync({ ...values, propertyId, module }),
    onSaved: (_result, values) => {
      showSuccessToast(t('tasks.scheduled', { count: Math.max(values.roomIds.length, 1) }));
      goBack();
    },
  });
  const [location, roomIds, dueDate] = useWatch({
    control: form.control,
    name: ['location', 'roomIds', 'dueDate'],
  });
  const taskCount = location === 'rooms' ? Math.max(roomIds.length, 1) : 1;

  return (
    <FormScreen
      form={form}
      title={t(`tasks.scheduleTitles.${module}`)}
      subtitle={property.name}
      submitLabel={t('tasks.scheduleSubmit', { count: taskCount })}
    >
      <TaskTypeField form={form} name="type" module={module} />
      <SegmentedField
        form={form}
        name="location"
        label={t('tasks.location')}
        options={LOCATIONS.map((value) => ({ value, label: t(`tasks.${value}`) }))}
      />
      {location === 'rooms' && (
        <RoomsField form={form} name="roomIds" label={t('tasks.rooms')} propertyId={propertyId} />
      )}
      {location === 'asset' && <AssetField form={form} name="assetId" propertyId={propertyId} />}
      <AssigneeField form={form} name="assigneeId" propertyId={propertyId} />
      <DateField form={form} name="dueDate" label={t('common.date')} minimumDate={getToday()} />
      <RecurrenceField form={form} name="recurrence" startDate={dueDate} />
    </FormScreen>
  );
}
