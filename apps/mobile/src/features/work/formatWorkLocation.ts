import { t } from 'i18next';

import { joinDetails } from '@/utils/text';

interface WorkLocation {
  roomNumber: string | null;
  assetName: string | null;
}

/** "Room 101 · Lift 1", or an empty string for a task or ticket with neither. */
export function formatWorkLocation({ roomNumber, assetName }: WorkLocation): string {
  return joinDetails(roomNumber && t('rooms.roomName', { number: roomNumber }), assetName);
}
