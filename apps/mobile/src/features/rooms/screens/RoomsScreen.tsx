import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { useAutoPaging } from '@/api/useAutoPaging';
import { FilterChips } from '@/components/controls/FilterChips';
import { Column, Row } from '@/components/layout/Flex';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { NoMatchState, StateMessage } from '@/components/states/StateMessage';
import { ShareVacanciesButton } from '@/features/vacancies/components/ShareVacanciesButton';
import { useScope, useScopeName } from '@/session/scope';
import { formatRecentTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { BED_STATUS_STYLES, BED_STATUSES, formatFloor } from '../bedDisplay';
import { ActiveRoomSheet } from '../components/ActiveRoomSheet';
import { FailedSyncBanner } from '../components/FailedSyncBanner';
import { RoomCard } from '../components/RoomCard';
import { RoomGridSkeleton } from '../components/RoomGridSkeleton';
import type { RoomSheetTarget } from '../components/roomSheetTypes';
import { useRoomsQuery } from '../hooks/roomQueries';
import { useSyncStatusQuery } from '../hooks/syncQueries';
import { buildGridRows, matchesFilter, type BedFilter } from '../roomGrid';

/** The narrowest screen, at normal font scale, on which two rooms each fit two beds side by side. */
const MIN_TWO_COLUMN_WIDTH = 356;

export function RoomsScreen() {
  const { t } = useTranslation();
  const { propertyId, isAllProperties } = useScope();
  const scopeName = useScopeName();
  const { width, fontScale } = useWindowDimensions();
  const roomsQuery = useRoomsQuery(propertyId);
  const syncStatus = useSyncStatusQuery(propertyId).data;
  const [filter, setFilter] = useState<BedFilter>('all');
  const [sheetTarget, setSheetTarget] = useState<RoomSheetTarget | null>(null);

  const rooms = roomsQuery.data ?? [];
  const lastSyncedAt = syncStatus?.lastSyncedAt;
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const rows = buildGridRows(rooms, filter, columnCount);
  const addAction = { label: t('rooms.addRooms'), onPress: () => router.navigate('/rooms/new') };
  useAutoPaging(roomsQuery, rows.length === 0);

  function countBeds(bedFilter: BedFilter): number | undefined {
    const beds = rooms.flatMap((room) => room.beds);
    return roomsQuery.hasNextPage
      ? undefined
      : beds.filter((bed) => matchesFilter(bed, bedFilter)).length;
  }

  function renderEmptyState() {
    if (rooms.length > 0) {
      return roomsQuery.hasNextPage && !roomsQuery.isPaused ? (
        <RoomGridSkeleton />
      ) : (
        <NoMatchState onClear={() => setFilter('all')} />
      );
    }
    return (
      <StateMessage
        icon="bed-outline"
        title={t('rooms.emptyTitle')}
        message={t('rooms.emptyMessage')}
        action={{ ...addAction, icon: 'add' }}
      />
    );
  }

  const filterOptions = [
    { value: 'all' as const, label: t('common.all'), count: countBeds('all') },
    ...BED_STATUSES.map((value) => ({
      value,
      label: t(`rooms.statuses.${value}`),
      count: countBeds(value),
      tone: BED_STATUS_STYLES[value].tone,
    })),
  ];

  return (
    <ScreenLayout
      title={t('rooms.title')}
      subtitle={joinDetails(
        scopeName,
        lastSyncedAt && t('rooms.lastSynced', { time: formatRecentTime(lastSyncedAt) }),
      )}
      actions={<ShareVacanciesButton rooms={rooms} />}
      toolbar={
        rooms.length > 0 && (
          <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
        )
      }
      createAction={rooms.length > 0 ? addAction : undefined}
    >
      <QueryList
        query={roomsQuery}
        items={rows}
        layout="cards"
        getKey={([room]) => room.id}
        getSectionTitle={([room]) =>
          joinDetails(isAllProperties && room.propertyName, formatFloor(room.floor))
        }
        renderItem={(row) => (
          <Row gap="sm" align="stretch">
            {Array.from({ length: columnCount }, (_, index) => (
              <Column key={index} fill>
                {row[index] && (
                  <RoomCard room={row[index]} filter={filter} onOpenSheet={setSheetTarget} />
                )}
              </Column>
            ))}
          </Row>
        )}
        header={syncStatus?.failedCount ? <FailedSyncBanner syncStatus={syncStatus} /> : undefined}
        skeleton={<RoomGridSkeleton />}
        errorTitle={t('rooms.loadFailed')}
        emptyState={renderEmptyState()}
      />
      {sheetTarget && (
        <ActiveRoomSheet target={sheetTarget} rooms={rooms} onChange={setSheetTarget} />
      )}
    </ScreenLayout>
  );
}
