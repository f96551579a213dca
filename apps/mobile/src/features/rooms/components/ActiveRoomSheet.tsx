import type { RoomResponse } from '@roostdesk/contracts';

import { formatBedName } from '../bedDisplay';
import { AddBedSheet, BlockBedSheet, EditBedSheet } from './BedFormSheets';
import { BedSheet } from './BedSheet';
import { EditRoomSheet } from './EditRoomSheet';
import { RoomSheet } from './RoomSheet';
import type { RoomSheetProps, RoomSheetTarget } from './roomSheetTypes';

interface ActiveRoomSheetProps {
  target: RoomSheetTarget;
  rooms: RoomResponse[];
  onChange(target: RoomSheetTarget | null): void;
}

/** Renders the sheet that `target` names, with the latest data of its room and bed. */
export function ActiveRoomSheet({ target, rooms, onChange }: ActiveRoomSheetProps) {
  const room = rooms.find(({ id }) => id === target.roomId);
  if (!room) {
    return null;
  }
  const roomProps: RoomSheetProps = {
    room,
    onSwitchSheet: (sheet) => onChange({ ...target, sheet }),
    onClose: () => onChange(null),
  };
  const bed = room.beds.find(({ id }) => id === target.bedId);
  const bedProps = bed && {
    ...roomProps,
    bed,
    bedName: formatBedName({ roomNumber: room.number, bedLabel: bed.label }),
  };

  switch (target.sheet) {
    case 'room':
      return <RoomSheet {...roomProps} />;
    case 'editRoom':
      return <EditRoomSheet {...roomProps} />;
    case 'addBed':
      return <AddBedSheet {...roomProps} />;
    case 'bed':
      return bedProps && <BedSheet {...bedProps} />;
    case 'editBed':
      return bedProps && <EditBedSheet {...bedProps} />;
    case 'blockBed':
      return bedProps && <BlockBedSheet {...bedProps} />;
  }
}
