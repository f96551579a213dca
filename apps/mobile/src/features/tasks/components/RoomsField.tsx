import type { RoomOption } from '@roostdesk/contracts';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { FieldFrame, useInputBoxStyle } from '@/components/forms/FieldFrame';
import { useField, type FieldProps } from '@/components/forms/useField';
import { Row } from '@/components/layout/Flex';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryView';
import { useWorkOptionsQuery } from '@/features/work/hooks/workOptionQueries';

import { RoomChecklist } from './RoomChecklist';

const MAX_LISTED_ROOM_COUNT = 4;

/** Holds an array of room ids. */
export function RoomsField<TInput extends FieldValues>({
  form,
  name,
  label,
  propertyId,
}: FieldProps<TInput> & { propertyId: string }) {
  const { t } = useTranslation();
  const optionsQuery = useWorkOptionsQuery(propertyId);
  const { value: roomIds, error, onChange } = useField<TInput, string[]>(form, name);
  const [isOpen, setIsOpen] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused: isOpen, hasError: Boolean(error) });
  const closeSheet = () => setIsOpen(false);
  const roomCountText = t('tasks.roomCount', { count: roomIds.length });

  // A removed room has no checkbox, so the user could not deselect it.
  useEffect(() => {
    const rooms = optionsQuery.data?.rooms;
    const currentIds = rooms && roomIds.filter((id) => rooms.some((room) => room.id === id));
    if (currentIds && currentIds.length < roomIds.length) {
      onChange(currentIds);
    }
  }, [onChange, optionsQuery.data, roomIds]);

  function formatSelection(rooms: RoomOption[] = []): string {
    if (roomIds.length > MAX_LISTED_ROOM_COUNT) {
      return roomCountText;
    }
    const numbers = rooms.filter(({ id }) => roomIds.includes(id)).map(({ number }) => number);
    return numbers.join(', ') || t('tasks.chooseRooms');
  }
  const text = formatSelection(optionsQuery.data?.rooms);

  return (
    <FieldFrame label={label} error={error}>
      <Touchable aria-label={`${label}: ${text}`} onPress={() => setIsOpen(true)}>
        <Row style={boxStyle}>
          <Text fill color={roomIds.length > 0 ? 'text' : 'placeholderText'}>
            {text}
          </Text>
          <Icon name="chevron-down" size={18} color="secondaryText" />
        </Row>
      </Touchable>
      {isOpen && (
        <Sheet
          title={t('tasks.chooseRooms')}
          subtitle={roomCountText}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <QueryContent isInline query={optionsQuery} errorTitle={t('tasks.roomsLoadFailed')}>
            {({ rooms }) => (
              <RoomChecklist rooms={rooms} selectedIds={roomIds} onChange={onChange} />
            )}
          </QueryContent>
        </Sheet>
      )}
    </FieldFrame>
  );
}
