import type { BedResponse, RoomResponse } from '@roostdesk/contracts';

import { toPaise } from '@/utils/money';

interface Vacancy {
  sharing: number;
  roomNumbers: string[];
  lowestRentPaise: number;
}

function listVacantBeds(room: RoomResponse): BedResponse[] {
  return room.beds.filter((bed) => bed.status === 'vacant');
}

/** Groups the rooms that have a vacant bed by their bed count, smallest first. */
export function summarizeVacancies(rooms: RoomResponse[]): Vacancy[] {
  const availableRooms = rooms.filter((room) => listVacantBeds(room).length > 0);
  const sharings = [...new Set(availableRooms.map((room) => room.sharing))];

  return sharings
    .sort((first, second) => first - second)
    .map((sharing) => {
      const matchingRooms = availableRooms.filter((room) => room.sharing === sharing);
      const rents = matchingRooms.flatMap(listVacantBeds).map((bed) => toPaise(bed.monthlyRent));
      return {
        sharing,
        roomNumbers: matchingRooms.map((room) => room.number),
        lowestRentPaise: Math.min(...rents),
      };
    });
}
