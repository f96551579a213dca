import type { RoomResponse } from '@roostdesk/contracts';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Flex';
import { MIN_TOUCH_SIZE, spacing } from '@/design-system';
import { formatPaise, toPaise } from '@/utils/money';

import { matchesFilter, type BedFilter } from '../roomGrid';
import { BedTile } from './BedTile';
import type { RoomSheetTarget } from './roomSheetTypes';

interface RoomCardProps {
  room: RoomResponse;
  filter: BedFilter;
  onOpenSheet(target: RoomSheetTarget): void;
}

/** The lowest rent in the room, with a plus sign when another bed costs more. */
function formatRoomRent({ beds }: RoomResponse): string {
  const rents = beds.map((bed) => toPaise(bed.monthlyRent));
  return `${formatPaise(Math.min(...rents))}${new Set(rents).size > 1 ? '+' : ''}`;
}

/** Memoized, so that a change to one bed renders only its room again. */
export const RoomCard = memo(function RoomCard({ room, filter, onOpenSheet }: RoomCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('rooms.roomActions', { number: room.number })}
        onPress={() => onOpenSheet({ sheet: 'room', roomId: room.id })}
        style={styles.header}
      >
        <Text variant="bodyStrong" numberOfLines={2} style={styles.number}>
          {room.number}
        </Text>
        <Text variant="small" color="secondaryText">
          {formatRoomRent(room)}
        </Text>
        <Icon name="ellipsis-vertical" size={14} color="secondaryText" />
      </Touchable>
      <Row align="stretch" wrap style={styles.beds}>
        {room.beds
          .filter((bed) => matchesFilter(bed, filter))
          .map((bed) => (
            <BedTile
              key={bed.label}
              bed={bed}
              roomNumber={room.number}
              onPress={() => onOpenSheet({ sheet: 'bed', roomId: room.id, bedId: bed.id })}
            />
          ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 10, paddingTop: 0 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  number: { flex: 1, minWidth: 32, marginLeft: 2 },
  beds: { gap: 6 },
});
