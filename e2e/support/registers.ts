import type { Page } from '@playwright/test';

import { pressButton } from './userActions';

const HEADER = 'Room No;Bed;Name;Mobile;Joining date;Rent;Deposit;Pending;Remarks';

/** Three tenants and a vacant bed, with ₹42,000 of advance held and ₹13,500 outstanding. */
export const VALID_REGISTER_ROWS = [
  '101;A;Rohan Iyer;+91 90000 00001;03/04/2024;₹9,000;18,000;4,500;',
  '101;B;Kabir Singh;9000000002;25-Nov-24;9000;9,000;-;Night shift',
  '201;A;Imran Khan;9000000003;1.12.2023;12500;15000;9000;',
  '201;B;Vacant;;;12500;;;',
];

export const INVALID_REGISTER_ROWS = [
  '101;A;Rohan Iyer;9000000001;03/04/2024;9000;18000;0;',
  '101;A;Kabir Singh;9000000002;25/11/2024;9000;9000;0;',
  '102;A;Imran Khan;9.19E+11;01/12/2023;9000;9000;0;',
  '102;B;Dev Patel;9000000004;30/02/2024;9000;9000;0;',
];

export async function chooseRegister(
  page: Page,
  buttonName: string,
  rows: string[],
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const buffer = Buffer.from([HEADER, ...rows].join('\r\n'));
  await (await fileChooser).setFiles({ name: 'tenants.csv', mimeType: 'text/csv', buffer });
}
