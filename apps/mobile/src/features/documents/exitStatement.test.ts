import type { NoticeResponse } from '@roostdesk/contracts';

import { buildProperty } from '@/testing/fixtures/account';
import { buildNotice } from '@/testing/fixtures/notices';

import { buildExitStatement } from './exitStatement';

function buildStatement(overrides: Partial<NoticeResponse>) {
  const notice = buildNotice({
    status: 'exited',
    exitedOn: '2027-01-20',
    advanceReceived: '9000.00',
    deductionItems: [{ description: 'Cupboard lock', amount: '1000.00' }],
    ...overrides,
  });
  return buildExitStatement(notice, buildProperty());
}

it.each([
  [{ refund: '8000.00' }, 8000_00],
  [
    {
      unpaidDueAmount: '12000.00',
      outstandingAmount: '4000.00',
      refundCorrection: '3000.00',
      refund: '3000.00',
    },
    3000_00,
  ],
])('has lines that add up to the refund of %j', (overrides, expectedPaise) => {
  const statement = buildStatement(overrides);

  expect(statement?.lines.reduce((sum, { paise }) => sum + paise, 0)).toBe(expectedPaise);
  expect(statement?.total).toEqual({ label: 'Refund to tenant', paise: expectedPaise });
});

it('ends with the debt when the advance does not cover the dues', () => {
  const statement = buildStatement({ unpaidDueAmount: '12000.00', outstandingAmount: '4000.00' });

  expect(statement?.total).toEqual({ label: 'Owed by tenant at exit', paise: 4000_00 });
});

it('does not exist before the exit', () => {
  expect(buildStatement({ status: 'withdrawn' })).toBeNull();
});
