import type { BookingResponse, SettlementResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { useScope } from '@/session/scope';
import { formatMonth } from '@/utils/dateFormat';
import { toPeriod } from '@/utils/dates';
import { formatAmount } from '@/utils/money';

import { suggestProration, type Proration } from '../lastMonthProration';

interface ProrationBannerProps {
  booking: BookingResponse;
  settlement: SettlementResponse | undefined;
  appliedProration: Proration | null;
  onChange(proration: Proration | null): void;
}

function getTextParams({ amount, exitedOn, stayedDayCount }: Proration) {
  return {
    amount: formatAmount(amount),
    month: formatMonth(toPeriod(exitedOn)),
    count: stayedDayCount,
  };
}

/** Offers to charge the last month by days stayed. An accepted deduction joins the other ones. */
export function ProrationBanner({
  booking,
  settlement,
  appliedProration,
  onChange,
}: ProrationBannerProps) {
  const { t } = useTranslation();
  const canWaive = useScope().hasPermission('correct_ledger', booking.propertyId);

  if (appliedProration?.kind === 'waiver') {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle-outline"
        message={t('exits.waiverApplied', getTextParams(appliedProration))}
        action={{ label: t('exits.undo'), onPress: () => onChange(null) }}
      />
    );
  }
  const suggestion = settlement && suggestProration(booking, settlement);
  if (appliedProration || !suggestion || (suggestion.kind === 'waiver' && !canWaive)) {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon="calendar-outline"
      message={t(`exits.prorationOffers.${suggestion.kind}`, getTextParams(suggestion))}
      action={{
        label: t(`exits.prorationActions.${suggestion.kind}`),
        onPress: () => onChange(suggestion),
      }}
    />
  );
}
