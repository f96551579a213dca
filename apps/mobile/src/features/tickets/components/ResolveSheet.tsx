import type { TicketResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';

import { useTicketActions } from '../hooks/useTicketActions';
import { canSetAssetCondition, resolutionSchema } from '../ticketSchemas';
import { AssetConditionField } from './AssetConditionField';

export function ResolveSheet({ ticket, onClose }: { ticket: TicketResponse; onClose(): void }) {
  const { t } = useTranslation();
  const { queueComment, queueStatusChange } = useTicketActions(ticket);
  const form = useAppForm({
    schema: resolutionSchema,
    defaultValues: { assetCondition: '', comment: '' },
    saveValues: ({ assetCondition, comment }) => {
      queueStatusChange({ status: 'resolved', assetCondition });
      if (comment) {
        queueComment(comment);
      }
    },
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('tickets.resolveTitle')}
      subtitle={ticket.title}
      submitLabel={t('tickets.resolveTitle')}
      worksOffline
      onClose={onClose}
    >
      {canSetAssetCondition(ticket) && (
        <AssetConditionField form={form} name="assetCondition" assetName={ticket.assetName} />
      )}
      <TextField form={form} name="comment" label={t('tickets.resolutionComment')} multiline />
    </FormSheet>
  );
}
