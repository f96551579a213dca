import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/testing/fakeServices';
import { renderApp } from '@/testing/renderApp';
import { dispatchEvent, pressButton } from '@/testing/userActions';

import type { DatePickerProps } from '../types';
import { NativeDatePicker } from './NativeDatePicker';

/** The picker's sheet needs the app's providers, so a form's date field opens it. */
async function openPicker(props: Partial<DatePickerProps> = {}) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  const DatePicker = () => (
    <NativeDatePicker title="Date" mode="date" value="2027-01-09" {...handlers} {...props} />
  );
  await renderApp({ path: '/expenses/new', services: createFakeServices({ DatePicker }) });
  await pressButton(/^Date: /);
  return handlers;
}

async function selectDate(date: Date) {
  const nativeView = screen.UNSAFE_getByProps({ displayIOS: 'inline' });
  await dispatchEvent(nativeView, 'change', { nativeEvent: { timestamp: date.getTime() } });
}

it.each([
  ['date', '2027-01-09', '2027-01-10'],
  ['datetime', '2027-01-09T09:30', '2027-01-10T23:00'],
] as const)('confirms the selected %s on Done', async (mode, value, expectedValue) => {
  const { onConfirm } = await openPicker({ mode, value });
  await selectDate(new Date(2027, 0, 10, 23));

  await pressButton('Done');

  expect(onConfirm.mock.calls).toEqual([[expectedValue]]);
});

it.each([
  [{ minimumDate: '2027-01-15' }, '2027-01-15'],
  [{ maximumDate: '2027-01-05' }, '2027-01-05'],
])('confirms the date that it shows for a value outside %j', async (limits, expectedValue) => {
  const { onConfirm } = await openPicker(limits);

  await pressButton('Done');

  expect(onConfirm).toHaveBeenCalledWith(expectedValue);
});

it('confirms nothing when the sheet is closed', async () => {
  const { onConfirm, onDismiss } = await openPicker();
  await selectDate(new Date(2027, 0, 10));

  await pressButton('Close');

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
