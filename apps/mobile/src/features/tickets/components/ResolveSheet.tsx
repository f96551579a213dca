import type { TicketResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { useAppForm } from '@/components/forms/useAppForm';

import { useTicketStatusActions } from '../hooks/useTicketStatusActions';
import { statusChangeSchema } from '../ticketSchemas';
import { AssetConditionField } from './AssetConditionField';

export function ResolveSheet({ ticket, onClose }: { ticket: TicketResponse; onClose(): void }) {
  const { t } = useTranslation();
  const { changeStatus } = useTicketStatusActions(ticket);
  const form = useAppForm({
    schema: statusChangeSchema,
    defaultValues: { status: 'resolved', assetCondition: '' },
    saveValues: changeStatus,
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
      <AssetConditionField form={form} assetName={ticket.assetName} />
    </FormSheet>
  );
}
