import type { DueResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { showErrorToast } from '@/components/overlays/toastStore';
import { isStaying } from '@/features/bookings/bookingFilters';
import { useBookingQuery } from '@/features/bookings/hooks/bookingQueries';
import { getNextRentPeriod } from '@/features/bookings/rentCalculations';
import { formatMonth } from '@/utils/dateFormat';

import { useCreateRentDueMutation } from '../hooks/dueQueries';
import { useLedgerDuesQuery } from '../hooks/ledgerQueries';

interface EarlyRentOfferProps {
  bookingId: string;
  /** One line inside the payment form, in place of a full-width button. */
  isCompact?: boolean;
  onCreated?(due: DueResponse): void;
}

/** Offers to create the next rent due now, for a tenant who pays before its due day. */
export function EarlyRentOffer({ bookingId, isCompact, onCreated }: EarlyRentOfferProps) {
  const { t } = useTranslation();
  const { data: booking } = useBookingQuery(bookingId);
  const { data: dues } = useLedgerDuesQuery(bookingId);
  const createMutation = useCreateRentDueMutation(bookingId);

  if (!booking || !dues || !isStaying(booking)) {
    return null;
  }
  const period = getNextRentPeriod(booking.firstBillingPeriod, dues);
  const action = {
    label: t('corrections.addRent', { month: formatMonth(period) }),
    // The new due can unmount this offer, which would drop a callback passed to `mutate`.
    onPress: () =>
      createMutation
        .mutateAsync(period)
        .then(onCreated, (error) => showErrorToast(getErrorMessage(error))),
  };
  return isCompact ? (
    <Banner
      tone="info"
      icon="calendar-outline"
      message={t('corrections.addRentOffer')}
      action={action}
    />
  ) : (
    <Button {...action} variant="tonal" icon="add" isLoading={createMutation.isPending} />
  );
}
