import { router } from 'expo-router';

export function openMeterReadingForm(room: { propertyId: string; roomId: string }): void {
  router.navigate(`/meter-readings/new?propertyId=${room.propertyId}&roomId=${room.roomId}`);
}
