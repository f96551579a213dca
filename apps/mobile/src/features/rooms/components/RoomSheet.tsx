import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { ActionList } from '@/components/overlays/ActionList';
import { confirmAction } from '@/components/overlays/confirmAction';
import { Sheet } from '@/components/overlays/Sheet';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { openMeterReadingForm } from '@/features/electricity/navigation';
import { joinDetails } from '@/utils/text';

import { formatFloor } from '../bedDisplay';
import { useDeleteRoomMutation } from '../hooks/roomQueries';
import { MAX_BEDS_PER_ROOM } from '../roomSchemas';
import type { RoomSheetProps } from './roomSheetTypes';

export function RoomSheet({ room, onSwitchSheet, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteRoomMutation(room.id);
  const roomName = t('rooms.roomName', { number: room.number });
  const hasBookings = room.beds.some((bed) => bed.bookingId);

  async function removeRoom() {
    const isConfirmed = await confirmAction({
      title: t('rooms.removeTitle', { name: roomName }),
      message: t('rooms.removeRoomMessage', { count: room.sharing }),
      confirmLabel: t('rooms.removeRoom'),
    });
    if (isConfirmed) {
      await showOutcomeToast(deleteMutation.mutateAsync(), t('rooms.removed', { name: roomName }));
    }
  }

  return (
    <Sheet
      title={roomName}
      subtitle={joinDetails(formatFloor(room.floor), t('common.bedCount', { count: room.sharing }))}
      onClose={onClose}
    >
      <ActionList
        onClose={onClose}
        actions={[
          {
            label: t('electricity.billRoom'),
            icon: 'flash-outline',
            isHidden: room.beds.every((bed) => bed.status !== 'occupied'),
            onPress: () => openMeterReadingForm({ propertyId: room.propertyId, roomId: room.id }),
          },
          {
            label: t('rooms.addBed'),
            icon: 'add',
            isHidden: room.sharing >= MAX_BEDS_PER_ROOM,
            onPress: () => onSwitchSheet('addBed'),
          },
          {
            label: t('rooms.editRoom'),
            icon: 'create-outline',
            onPress: () => onSwitchSheet('editRoom'),
          },
          {
            label: t('rooms.removeRoom'),
            icon: 'trash-outline',
            isDestructive: true,
            isHidden: hasBookings,
            onPress: removeRoom,
          },
        ]}
      />
      {hasBookings && (
        <Text variant="small" color="secondaryText">
          {t('rooms.cannotRemoveRoom')}
        </Text>
      )}
    </Sheet>
  );
}
