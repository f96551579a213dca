import type { ExpenseCategory, ExpenseResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import { useScope } from '@/session/scope';
import { formatRelativeDate } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { joinDetails, joinLines } from '@/utils/text';

const CATEGORY_ICONS: Record<ExpenseCategory, IconName> = {
  food: 'restaurant-outline',
  salaries: 'people-outline',
  building_rent: 'business-outline',
  electricity: 'flash-outline',
  water: 'water-outline',
  internet: 'wifi-outline',
  repairs: 'construct-outline',
  supplies: 'basket-outline',
  other: 'receipt-outline',
};

export function ExpenseRow({ expense }: { expense: ExpenseResponse }) {
  const { t } = useTranslation();
  const { isAllProperties } = useScope();
  const categoryName = t(`expenses.categories.${expense.category}`);

  return (
    <ListRow
      title={expense.description ?? categoryName}
      subtitle={joinLines(
        isAllProperties && expense.propertyName,
        joinDetails(expense.description && categoryName, formatRelativeDate(expense.spentOn)),
      )}
      leading={<IconTile icon={CATEGORY_ICONS[expense.category]} />}
      trailing={<Text variant="bodyStrong">{formatAmount(expense.amount)}</Text>}
      onPress={() => router.navigate(`/expenses/${expense.id}/edit`)}
    />
  );
}
