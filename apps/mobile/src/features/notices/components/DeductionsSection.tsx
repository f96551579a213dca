import type { DeductionItem } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { IconButton } from '@/components/controls/IconButton';
import { Text } from '@/components/display/Text';
import { FormSheet } from '@/components/forms/FormSheet';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { RowGroup } from '@/components/layout/Card';
import { Row } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { spacing } from '@/design-system';
import { amountSchema, createTextSchema } from '@/utils/fieldSchemas';
import { formatAmount } from '@/utils/money';

const MAX_ITEM_COUNT = 20;

const deductionSchema = z.object({ description: createTextSchema(200), amount: amountSchema });

interface DeductionsSectionProps {
  items: DeductionItem[];
  onAdd(item: DeductionItem): void;
  onRemove(index: number): void;
}

export function DeductionsSection({ items, onAdd, onRemove }: DeductionsSectionProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = { label: t('common.add'), onPress: () => setIsSheetOpen(true) };

  return (
    <Section
      title={t('exits.deductions')}
      action={items.length < MAX_ITEM_COUNT ? addAction : undefined}
    >
      <RowGroup>
        {items.map(({ description, amount }, index) => (
          <Row key={index} gap="xs" style={styles.row}>
            <Text fill style={styles.text}>
              {description}
            </Text>
            <Text variant="bodyStrong">{formatAmount(amount)}</Text>
            <IconButton
              icon="trash-outline"
              variant="plain"
              label={t('exits.removeItem', { description })}
              onPress={() => onRemove(index)}
            />
          </Row>
        ))}
        {items.length === 0 && (
          <Text color="secondaryText" style={styles.text}>
            {t('exits.noDeductions')}
          </Text>
        )}
      </RowGroup>
      {isSheetOpen && <DeductionSheet onAdd={onAdd} onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}

function DeductionSheet({
  onAdd,
  onClose,
}: Pick<DeductionsSectionProps, 'onAdd'> & { onClose(): void }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: deductionSchema,
    defaultValues: { description: '', amount: '' },
    saveValues: onAdd,
    onSaved: onClose,
  });
  const title = t('exits.addDeduction');

  return (
    <FormSheet form={form} title={title} submitLabel={title} worksOffline onClose={onClose}>
      <TextField
        form={form}
        name="description"
        label={t('exits.deductionDescription')}
        placeholder={t('exits.deductionExample')}
        nextField="amount"
        autoFocus
      />
      <AmountField form={form} name="amount" label={t('common.amount')} onDone={form.submitForm} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the icon, not its larger touch target, with the card's padding.
  row: { marginRight: -spacing.md },
  text: { paddingVertical: spacing.md },
});
