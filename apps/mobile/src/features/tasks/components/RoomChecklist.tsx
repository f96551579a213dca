import { makeStyles } from '@rneui/themed';
import type { RoomOption } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/controls/ToggleRows';
import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/display/Text';
import { Divider } from '@/components/layout/Divider';
import { Row } from '@/components/layout/Flex';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/design-system';
import { formatFloor } from '@/features/rooms/bedDisplay';

interface RoomChecklistProps {
  rooms: RoomOption[];
  selectedIds: string[];
  onChange(selectedIds: string[]): void;
}

/** Returns the props of a checkbox that selects or clears all of `rooms`. */
function bindCheckbox({ rooms, selectedIds, onChange }: RoomChecklistProps) {
  const roomIds = rooms.map(({ id }) => id);
  return {
    value: roomIds.every((id) => selectedIds.includes(id)),
    onChange: (isChecked: boolean) => {
      const otherIds = selectedIds.filter((id) => !roomIds.includes(id));
      onChange(isChecked ? [...otherIds, ...roomIds] : otherIds);
    },
  };
}

/** Selects rooms one by one, by floor, or all at once. */
export function RoomChecklist({ rooms, ...selection }: RoomChecklistProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const floors = [...new Set(rooms.map(({ floor }) => floor))];

  if (rooms.length === 0) {
    return <Text color="secondaryText">{t('tasks.noRooms')}</Text>;
  }
  return (
    <View>
      <CheckboxRow title={t('tasks.allRooms')} {...bindCheckbox({ ...selection, rooms })} />
      {floors.map((floor) => {
        const floorRooms = rooms.filter((room) => room.floor === floor);
        return (
          <View key={floor} style={styles.floor}>
            <Divider />
            <CheckboxRow
              title={formatFloor(floor)}
              {...bindCheckbox({ ...selection, rooms: floorRooms })}
            />
            <Row gap="sm" wrap>
              {floorRooms.map((room) => (
                <RoomCheckbox
                  key={room.id}
                  number={room.number}
                  {...bindCheckbox({ ...selection, rooms: [room] })}
                />
              ))}
            </Row>
          </View>
        );
      })}
    </View>
  );
}

function RoomCheckbox({
  number,
  value,
  onChange,
}: ReturnType<typeof bindCheckbox> & { number: string }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Touchable
      role="checkbox"
      aria-label={t('rooms.roomName', { number })}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={[styles.room, value && styles.selectedRoom]}
    >
      <Text variant="bodyStrong" color={value ? 'onPrimary' : 'text'}>
        {number}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ palette }) => ({
  floor: { paddingBottom: spacing.md },
  room: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: palette.inset,
  },
  selectedRoom: { backgroundColor: palette.primary },
}));
