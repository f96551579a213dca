import { renderAsync } from '@testing-library/react-native';

import { dateDialog, stubDialogSelection, timeDialog } from '@/testing/nativeModules/dateDialogs';

import type { DatePickerProps } from '../types';
import { NativeDatePicker } from './NativeDatePicker';

async function renderPicker(props: Partial<DatePickerProps> = {}) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await renderAsync(
    <NativeDatePicker title="Date" mode="date" value="2027-01-09" {...handlers} {...props} />,
  );
  return handlers;
}

beforeEach(() => stubDialogSelection('2027-01-10T23:00'));

it('confirms the date that the dialog showed', async () => {
  const { onConfirm } = await renderPicker();

  expect(onConfirm.mock.calls).toEqual([['2027-01-10']]);
});

it('confirms a wall time after the time dialog', async () => {
  const timestamp = new Date(2027, 0, 10, 11, 30).getTime();
  timeDialog.open.mockResolvedValue({ action: 'timeSetAction', timestamp });

  const { onConfirm } = await renderPicker({ mode: 'datetime', value: '2027-01-09T09:30' });

  expect(onConfirm.mock.calls).toEqual([['2027-01-10T11:30']]);
});

it('allows the whole of minimumDate and maximumDate', async () => {
  await renderPicker({ minimumDate: '2027-01-05', maximumDate: '2027-01-20' });

  expect(dateDialog.open.mock.lastCall?.[0]).toMatchObject({
    minimumDate: new Date(2027, 0, 5).getTime(),
    maximumDate: new Date(2027, 0, 21).getTime() - 1,
  });
});

it('confirms nothing when the time dialog is cancelled', async () => {
  timeDialog.open.mockResolvedValue({ action: 'dismissedAction' });

  const { onConfirm, onDismiss } = await renderPicker({
    mode: 'datetime',
    value: '2027-01-09T09:30',
  });

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});

it('closes when the dialog cannot open', async () => {
  dateDialog.open.mockRejectedValue(new Error('No activity is attached'));

  const { onDismiss } = await renderPicker();

  expect(onDismiss).toHaveBeenCalled();
});
