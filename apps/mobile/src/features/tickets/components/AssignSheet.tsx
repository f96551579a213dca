import type { TicketResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { AssigneeField } from '@/features/work/components/WorkSelectFields';

import { useAssignTicketMutation } from '../hooks/ticketQueries';
import { assignmentSchema } from '../ticketSchemas';

export function AssignSheet({ ticket, onClose }: { ticket: TicketResponse; onClose(): void }) {
  const { t } = useTranslation();
  const assignMutation = useAssignTicketMutation(ticket.id);
  const form = useAppForm({
    schema: assignmentSchema,
    defaultValues: { assigneeId: ticket.assigneeId ?? '' },
    saveValues: ({ assigneeId }) => assignMutation.mutateAsync(assigneeId),
    onSaved: ({ assigneeName: name }) => {
      showSuccessToast(name ? t('tickets.assigned', { name }) : t('tickets.unassigned'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('tickets.assign')}
      subtitle={ticket.title}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <AssigneeField form={form} name="assigneeId" propertyId={ticket.propertyId} />
    </FormSheet>
  );
}
