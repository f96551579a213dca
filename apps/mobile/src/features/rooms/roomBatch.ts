import { t } from 'i18next';
import { z } from 'zod';

import { createIntegerSchema } from '@/utils/fieldSchemas';

import { newRoomSchema } from './roomSchemas';

const MAX_BATCH_ROOM_COUNT = 500;

export const floorLayoutSchema = z
  .object({
    firstFloor: createIntegerSchema(0, 50),
    lastFloor: createIntegerSchema(0, 50),
    roomsPerFloor: createIntegerSchema(1, 50),
  })
  .refine(({ firstFloor, lastFloor }) => firstFloor <= lastFloor, {
    path: ['lastFloor'],
    error: () => t('roomBatch.floorsReversed'),
  })
  .refine(
    ({ firstFloor, lastFloor, roomsPerFloor }) =>
      (lastFloor - firstFloor + 1) * roomsPerFloor <= MAX_BATCH_ROOM_COUNT,
    {
      path: ['roomsPerFloor'],
      error: () => t('roomBatch.tooManyRooms', { maximum: MAX_BATCH_ROOM_COUNT }),
    },
  );

export const roomBatchSchema = floorLayoutSchema.safeExtend({
  sharing: newRoomSchema.shape.sharing,
  monthlyRent: newRoomSchema.shape.monthlyRent,
});

export interface PlannedFloor {
  floor: number;
  roomNumbers: string[];
}

/** Numbers rooms G1, G2 on the ground floor and 101, 102 above it, skipping `existingNumbers`. */
export function planFloors(
  { firstFloor, lastFloor, roomsPerFloor }: z.output<typeof floorLayoutSchema>,
  existingNumbers: string[],
): PlannedFloor[] {
  const usedNumbers = new Set(existingNumbers.map((number) => number.toUpperCase()));
  const floors: PlannedFloor[] = [];
  for (let floor = firstFloor; floor <= lastFloor; floor++) {
    const roomNumbers: string[] = [];
    for (let position = 1; roomNumbers.length < roomsPerFloor; position++) {
      const number = floor === 0 ? `G${position}` : `${floor}${String(position).padStart(2, '0')}`;
      if (!usedNumbers.has(number)) {
        roomNumbers.push(number);
      }
    }
    floors.push({ floor, roomNumbers });
  }
  return floors;
}

export function listPlannedRooms(floors: PlannedFloor[]): { number: string; floor: number }[] {
  return floors.flatMap(({ floor, roomNumbers }) =>
    roomNumbers.map((number) => ({ number, floor })),
  );
}
