import type { VisitResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/controls/CallButton';
import { DateField } from '@/components/forms/DateField';
import { FormSheet } from '@/components/forms/FormSheet';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { formatDateTime } from '@/utils/dateFormat';
import { getToday, toWallTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { useRescheduleVisitMutation } from '../hooks/visitQueries';
import { isFutureWallTime, rescheduleSchema } from '../visitSchemas';

export function RescheduleSheet({ visit, onClose }: { visit: VisitResponse; onClose(): void }) {
  const { t } = useTranslation();
  const rescheduleMutation = useRescheduleVisitMutation(visit.id);
  const wallTime = toWallTime(visit.scheduledAt);
  const form = useAppForm({
    schema: rescheduleSchema,
    defaultValues: { scheduledAt: isFutureWallTime(wallTime) ? wallTime : '' },
    saveValues: (values) => rescheduleMutation.mutateAsync(values),
    onSaved: () => {
      showSuccessToast(t('visits.rescheduled'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('visits.rescheduleTitle')}
      subtitle={joinDetails(visit.visitorName, formatDateTime(visit.scheduledAt))}
      headerAction={<CallButton name={visit.visitorName} phoneNumber={visit.visitorPhone} />}
      submitLabel={t('visits.saveTime')}
      onClose={onClose}
    >
      <DateField
        form={form}
        name="scheduledAt"
        mode="datetime"
        label={t('visits.dateAndTime')}
        hint={t('visits.rescheduleHint')}
        minimumDate={getToday()}
      />
    </FormSheet>
  );
}
