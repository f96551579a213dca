import type { BalanceFilter, BalanceResponse } from '@roostdesk/contracts';

import { toPaise } from '@/utils/money';

export const BALANCE_FILTERS = ['unpaid', 'overdue', 'paid', 'all'] as const;

const PREDICATES: Record<BalanceFilter, (balance: BalanceResponse) => boolean> = {
  unpaid: (balance) => toPaise(balance.outstandingAmount) > 0,
  overdue: (balance) => toPaise(balance.overdueAmount) > 0,
  paid: (balance) => toPaise(balance.outstandingAmount) === 0,
  all: () => true,
};

export function filterBalances(
  balances: BalanceResponse[],
  filter: BalanceFilter,
): BalanceResponse[] {
  return balances.filter(PREDICATES[filter]);
}
