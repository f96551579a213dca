import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SummaryLine } from '@/components/display/SummaryLine';
import { Card } from '@/components/layout/Card';
import { ActionList, type SheetAction } from '@/components/overlays/ActionList';
import { confirmAction } from '@/components/overlays/confirmAction';
import { Sheet } from '@/components/overlays/Sheet';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { formatDate, formatShortDate } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { useDeleteBedMutation, useUnblockBedMutation } from '../hooks/roomQueries';
import { BedSyncLine } from './BedSyncLine';
import type { BedSheetProps } from './roomSheetTypes';

export function BedSheet(props: BedSheetProps) {
  const { bed, bedName, onClose } = props;
  const { t } = useTranslation();
  const actions = useBedActions(props);
  const subtitle = joinDetails(
    t(`rooms.statuses.${bed.status}`),
    bed.freeFrom && t('rooms.freeFrom', { date: formatShortDate(bed.freeFrom) }),
  );

  return (
    <Sheet title={bedName} subtitle={subtitle} onClose={onClose}>
      <Card variant="inset">
        {bed.tenantName ? <SummaryLine label={t('common.tenant')} value={bed.tenantName} /> : null}
        {bed.checkInDate ? (
          <SummaryLine label={t('bookings.checkInDate')} value={formatDate(bed.checkInDate)} />
        ) : null}
        {bed.blockReason ? (
          <SummaryLine label={t('common.reason')} value={bed.blockReason} />
        ) : null}
        <SummaryLine label={t('rooms.listedRent')} value={formatAmount(bed.monthlyRent)} />
        <BedSyncLine syncState={bed.syncState} />
      </Card>
      <ActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}

function useBedActions({ room, bed, bedName, onSwitchSheet }: BedSheetProps): SheetAction[] {
  const { t } = useTranslation();
  const unblockMutation = useUnblockBedMutation(bed.id);
  const deleteMutation = useDeleteBedMutation(bed.id);
  const hasBooking = bed.bookingId !== null;

  async function removeBed() {
    const isConfirmed = await confirmAction({
      title: t('rooms.removeTitle', { name: bedName }),
      message: t('rooms.removeBedMessage'),
      confirmLabel: t('rooms.removeBed'),
    });
    if (isConfirmed) {
      await showOutcomeToast(deleteMutation.mutateAsync(), t('rooms.removed', { name: bedName }));
    }
  }

  return [
    {
      label: t('rooms.bookBed'),
      icon: 'person-add-outline',
      isHidden: bed.status !== 'vacant',
      onPress: () => router.navigate(`/bookings/new?propertyId=${bed.propertyId}&bedId=${bed.id}`),
    },
    {
      label: t('bookings.viewBooking'),
      icon: 'person-outline',
      isHidden: !hasBooking,
      onPress: () => router.navigate(`/bookings/${bed.bookingId}`),
    },
    {
      label: t('rooms.unblockBed'),
      icon: 'lock-open-outline',
      isHidden: bed.status !== 'blocked',
      onPress: () => showOutcomeToast(unblockMutation.mutateAsync(), t('rooms.bedUnblocked')),
    },
    { label: t('rooms.editBed'), icon: 'create-outline', onPress: () => onSwitchSheet('editBed') },
    {
      label: t('rooms.blockBed'),
      icon: 'ban-outline',
      isHidden: bed.status !== 'vacant',
      onPress: () => onSwitchSheet('blockBed'),
    },
    {
      label: t('rooms.removeBed'),
      icon: 'trash-outline',
      isDestructive: true,
      isHidden: hasBooking || room.sharing === 1,
      onPress: removeBed,
    },
  ];
}
