import type { PropertyResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/controls/ToggleRows';
import { IconTile } from '@/components/display/IconTile';
import type { AppForm } from '@/components/forms/useAppForm';
import { useField } from '@/components/forms/useField';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { openTab } from '@/utils/navigation';

import { useDeletePropertyMutation, usePropertiesQuery } from '../hooks/propertyQueries';
import type { PropertyFormInput } from '../propertySchema';
import { TransferOwnershipSheet } from './TransferOwnershipSheet';

interface OwnerSectionProps {
  property: PropertyResponse;
  form: AppForm<PropertyFormInput>;
}

export function OwnerSection({ property, form }: OwnerSectionProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeletePropertyMutation(property.id);
  const exitField = useField<PropertyFormInput, boolean | undefined>(
    form,
    'managerCanCompleteExit',
  );
  const [isTransferring, setIsTransferring] = useState(false);
  // Refetches the bed counts of `property`.
  usePropertiesQuery();
  const bookingCount = property.reservedBedCount + property.occupiedBedCount;
  const isDeletable = bookingCount === 0;

  async function deleteProperty() {
    const { name } = property;
    const isConfirmed = await confirmAction({
      title: t('properties.deleteTitle', { name }),
      message: t('properties.deleteMessage'),
      confirmLabel: t('properties.confirmDelete'),
    });
    if (!isConfirmed || !(await form.confirmDiscard())) {
      return;
    }
    form.reset();
    if (await showOutcomeToast(deleteMutation.mutateAsync(), t('properties.deleted', { name }))) {
      openTab('/');
    }
  }

  return (
    <Section title={t('properties.ownerSection')}>
      <RowGroup>
        <SwitchRow
          title={t('properties.managerExits')}
          subtitle={t('properties.managerExitsHint')}
          value={exitField.value ?? property.managerCanCompleteExit}
          onChange={exitField.onChange}
        />
        <ListRow
          title={t('properties.transfer')}
          subtitle={t('properties.transferHint')}
          leading={<IconTile icon="key-outline" />}
          hasChevron
          onPress={() => setIsTransferring(true)}
        />
        <ListRow
          title={t('properties.delete')}
          titleColor={isDeletable ? 'danger' : 'secondaryText'}
          subtitle={
            isDeletable ? undefined : t('properties.deleteBlocked', { count: bookingCount })
          }
          leading={<IconTile icon="trash-outline" tone={isDeletable ? 'danger' : 'neutral'} />}
          onPress={isDeletable && !deleteMutation.isPending ? deleteProperty : undefined}
        />
      </RowGroup>
      {isTransferring && (
        <TransferOwnershipSheet property={property} onClose={() => setIsTransferring(false)} />
      )}
    </Section>
  );
}
