import type { BedResponse, RoomResponse } from '@roostdesk/contracts';

export type RoomSheetName = 'room' | 'editRoom' | 'addBed' | 'bed' | 'editBed' | 'blockBed';

export interface RoomSheetTarget {
  sheet: RoomSheetName;
  roomId: string;
  bedId?: string;
}

export interface RoomSheetProps {
  room: RoomResponse;
  onSwitchSheet(sheet: RoomSheetName): void;
  onClose(): void;
}

export interface BedSheetProps extends RoomSheetProps {
  bed: BedResponse;
  bedName: string;
}
