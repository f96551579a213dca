import type { BedStatus, RoomResponse } from '@roostdesk/contracts';

export type BedFilter = BedStatus | 'all';
export type GridRow = [RoomResponse, ...RoomResponse[]];

export function matchesFilter(bed: { status: BedStatus }, filter: BedFilter): boolean {
  return filter === 'all' || bed.status === filter;
}

/** Splits the rooms with a bed that matches `filter` into rows. A row never spans two floors. */
export function buildGridRows(
  rooms: RoomResponse[],
  filter: BedFilter,
  columnCount: number,
): GridRow[] {
  const rows: GridRow[] = [];
  for (const room of rooms.filter(({ beds }) => beds.some((bed) => matchesFilter(bed, filter)))) {
    const lastRow = rows.at(-1);
    const isSameFloor =
      lastRow?.[0].propertyId === room.propertyId && lastRow[0].floor === room.floor;
    if (isSameFloor && lastRow.length < columnCount) {
      lastRow.push(room);
    } else {
      rows.push([room]);
    }
  }
  return rows;
}
