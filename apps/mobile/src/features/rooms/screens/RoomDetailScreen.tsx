import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/lists/ListRow';
import { QueryGate } from '@/components/states/QueryGate';
import { RefreshableContent } from '@/components/states/QueryView';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { BED_STATUS_STYLES, formatBedCode, formatFloor } from '../bedDisplay';
import { ActiveRoomSheet } from '../components/ActiveRoomSheet';
import { BedStatusBadge } from '../components/BedStatusBadge';
import type { RoomSheetTarget } from '../components/roomSheetTypes';
import { useRoomQuery } from '../hooks/roomQueries';

export function RoomDetailScreen() {
  const { t } = useTranslation();
  const { id: roomId } = useLocalSearchParams<{ id: string }>();
  const roomQuery = useRoomQuery(roomId);
  const [sheetTarget, setSheetTarget] = useState<RoomSheetTarget | null>(null);

  return (
    <QueryGate query={roomQuery} title={t('rooms.title')} errorTitle={t('rooms.loadFailed')}>
      {(room) => (
        <ScreenLayout
          title={t('rooms.roomName', { number: room.number })}
          subtitle={joinDetails(room.propertyName, formatFloor(room.floor))}
          actions={
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.moreActions')}
              onPress={() => setSheetTarget({ sheet: 'room', roomId })}
            />
          }
        >
          <RefreshableContent query={roomQuery}>
            <RowGroup>
              {room.beds.map((bed) => (
                <ListRow
                  key={bed.id}
                  title={formatBedCode({ roomNumber: room.number, bedLabel: bed.label })}
                  subtitle={joinDetails(bed.tenantName, bed.blockReason)}
                  leading={<IconTile {...BED_STATUS_STYLES[bed.status]} />}
                  trailing={
                    <>
                      <Text variant="bodyStrong">{formatAmount(bed.monthlyRent)}</Text>
                      <BedStatusBadge status={bed.status} />
                    </>
                  }
                  onPress={() => setSheetTarget({ sheet: 'bed', roomId, bedId: bed.id })}
                />
              ))}
            </RowGroup>
          </RefreshableContent>
          {sheetTarget && (
            <ActiveRoomSheet target={sheetTarget} rooms={[room]} onChange={setSheetTarget} />
          )}
        </ScreenLayout>
      )}
    </QueryGate>
  );
}
