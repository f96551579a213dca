import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedField } from '@/components/forms/SegmentedField';
import { SelectField } from '@/components/forms/SelectField';
import { TextField } from '@/components/forms/TextField';
import type { AppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { AssetField, AssigneeField, RoomField } from '@/features/work/components/WorkSelectFields';
import { useScope } from '@/session/scope';

import {
  CATEGORIES_BY_KIND,
  formatTicketCategory,
  TICKET_KINDS,
  TICKET_PRIORITIES,
} from '../ticketDisplay';
import type { TicketFormInput } from '../ticketSchemas';

interface TicketFieldsProps {
  form: AppForm<TicketFormInput>;
  propertyId: string;
  draftKey: string;
}

export function TicketFields({ form, propertyId, draftKey }: TicketFieldsProps) {
  const { t } = useTranslation();
  const canManage = useScope().hasPermission('manage_work', propertyId);
  const [kind, category] = useWatch({ control: form.control, name: ['kind', 'category'] });
  const kinds = TICKET_KINDS.filter((value) => canManage || value !== 'to_marketplace');
  // The chosen category stays an option after the kind changes.
  const categories = Array.from(new Set([...CATEGORIES_BY_KIND[kind], category]));

  return (
    <>
      <SegmentedField
        form={form}
        name="kind"
        label={t('tickets.fields.kind')}
        hint={t(`tickets.kindHints.${kind}`)}
        options={kinds.map((value) => ({ value, label: t(`tickets.kinds.${value}`) }))}
      />
      <TextField
        form={form}
        name="title"
        label={t('tickets.fields.title')}
        placeholder={t('tickets.fields.titlePlaceholder')}
        nextField="description"
      />
      <TextField form={form} name="description" label={t('tickets.fields.description')} multiline />
      <PhotoField form={form} name="photo" label={t('photos.optionalPhoto')} draftKey={draftKey} />
      <EqualColumns>
        <RoomField form={form} name="roomId" propertyId={propertyId} />
        <AssetField form={form} name="assetId" propertyId={propertyId} />
      </EqualColumns>
      <SegmentedField
        form={form}
        name="priority"
        label={t('tickets.fields.priority')}
        options={TICKET_PRIORITIES.map((value) => ({
          value,
          label: t(`tickets.priorities.${value}`),
        }))}
      />
      <EqualColumns minWidth={160}>
        <SelectField
          form={form}
          name="category"
          label={t('tickets.fields.category')}
          options={categories.map((value) => ({ value, label: formatTicketCategory(value) }))}
        />
        {canManage && <AssigneeField form={form} name="assigneeId" propertyId={propertyId} />}
      </EqualColumns>
    </>
  );
}
