import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByText>;

/** Does not await the handler, which may itself be waiting for a confirmation. */
export async function dispatchEvent(
  element: Element,
  eventName: string,
  data?: unknown,
): Promise<void> {
  await act(async () => void fireEvent(element, eventName, data));
}

export async function pressButton(name: Name): Promise<void> {
  await dispatchEvent(await screen.findByRole('button', { name }), 'press');
}

/** Presses a filter chip or a segment. */
export async function pressOption(name: Name): Promise<void> {
  await dispatchEvent(await screen.findByRole('radio', { name }), 'press');
}

export async function fillField(label: Name, text: string): Promise<void> {
  await dispatchEvent(await screen.findByLabelText(label), 'changeText', text);
}

export async function selectOption(fieldLabel: string, optionLabel: Name): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await dispatchEvent(await screen.findByLabelText(optionLabel), 'press');
}

export async function pickDate(fieldLabel: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await dispatchEvent(screen.getByTestId('date-picker-input'), 'changeText', value);
}

export async function pressTab(name: string): Promise<void> {
  await dispatchEvent(await screen.findByRole('tab', { name: new RegExp(`${name}$`) }), 'press');
}
