import type { PropertyResponse } from '@roostdesk/contracts';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryContent } from '@/components/states/QueryView';
import { TenantField } from '@/features/bookings/components/TenantField';
import { useBookingsQuery } from '@/features/bookings/hooks/bookingQueries';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { getToday, shiftDate } from '@/utils/dates';

import { NoticeDateFields } from '../components/NoticeDateFields';
import { useCreateNoticeMutation, useNoticesQuery } from '../hooks/noticeQueries';
import { noticeSchema } from '../noticeSchema';

export function NewNoticeScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('notices.add')} permission="manage_notices">
      {(property) => <NewNoticeForm property={property} />}
    </PropertyPrompt>
  );
}

function NewNoticeForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const { bookingId = '' } = useLocalSearchParams<{ bookingId?: string }>();
  const bookingsQuery = useBookingsQuery(property.id);
  const openNotices = useNoticesQuery(property.id).data ?? [];
  const eligibleBookings = (bookingsQuery.data ?? []).filter(
    ({ id, status }) =>
      status === 'active' && openNotices.every((notice) => notice.bookingId !== id),
  );
  const createMutation = useCreateNoticeMutation();
  const form = useAppForm({
    schema: noticeSchema,
    defaultValues: {
      bookingId,
      noticeDate: getToday(),
      exitDate: shiftDate(getToday(), property.noticeDays),
    },
    saveValues: createMutation.mutateAsync,
    onSaved: (notice) => {
      showSuccessToast(t('notices.saved'));
      router.replace(`/notices/${notice.id}`);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('notices.add')}
      subtitle={property.name}
      submitLabel={t('notices.save')}
    >
      <QueryContent query={bookingsQuery} errorTitle={t('bookings.loadFailed')} isInline>
        {() => (
          <TenantField
            form={form}
            name="bookingId"
            bookings={eligibleBookings}
            hint={eligibleBookings.length === 0 ? t('notices.noTenants') : undefined}
          />
        )}
      </QueryContent>
      <NoticeDateFields form={form} noticeDays={property.noticeDays} />
    </FormScreen>
  );
}
