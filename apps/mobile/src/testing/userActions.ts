import { fireEventAsync, screen } from '@testing-library/react-native';

type Name = string | RegExp;

export async function pressButton(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Presses a filter chip or a segment. */
export async function pressOption(name: Name): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('radio', { name }));
}

export async function fillField(label: Name, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(fieldLabel: string, optionLabel: Name): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await fireEventAsync.press(await screen.findByLabelText(optionLabel));
}

export async function pickDate(fieldLabel: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${fieldLabel}: `));
  await fireEventAsync.changeText(screen.getByTestId('date-picker-input'), value);
}
