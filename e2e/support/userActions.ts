import type { Locator, Page } from '@playwright/test';

/** A string must match the whole accessible name. */
type Name = string | RegExp;

/** Earlier screens stay in the DOM, so text is looked up among the visible elements only. */
export function getVisibleText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: Name): Promise<void> {
  await getButton(page, name).first().click();
}

/** Presses a filter chip or a segment. */
export async function pressOption(page: Page, name: Name): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).first().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function fillField(page: Page, name: Name, text: string): Promise<void> {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function selectOption(
  page: Page,
  fieldLabel: string,
  optionLabel: Name,
): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await page.getByLabel(optionLabel, { exact: true }).last().click();
}

export async function pickDate(page: Page, fieldLabel: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${fieldLabel}: `));
  await page.getByTestId('date-picker-input').fill(value);
  await page.getByRole('dialog').getByRole('button').last().click();
}
