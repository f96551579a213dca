/** Android's date and time dialog modules. Import this file before the picker library. */
import { parseISO } from 'date-fns/parseISO';
import { NativeModules } from 'react-native';

export const dateDialog = { open: jest.fn() };
export const timeDialog = { open: jest.fn() };

Object.assign(NativeModules, {
  RNCDatePicker: dateDialog,
  RNCTimePicker: timeDialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

/** Makes both dialogs confirm `wallTime`, which they report in the phone's own zone. */
export function stubDialogSelection(wallTime: string): void {
  const timestamp = parseISO(wallTime).getTime();
  dateDialog.open.mockResolvedValue({ action: 'dateSetAction', timestamp });
  timeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp });
}
