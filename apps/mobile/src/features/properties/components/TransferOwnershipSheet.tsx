import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { FormSheet } from '@/components/forms/FormSheet';
import { SelectField } from '@/components/forms/SelectField';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryContent } from '@/components/states/QueryView';
import { useMembershipsQuery } from '@/features/team/hooks/teamQueries';
import { joinDetails } from '@/utils/text';

import { useTransferOwnershipMutation } from '../hooks/propertyQueries';
import { transferSchema } from '../propertySchema';

interface TransferOwnershipSheetProps {
  property: PropertyResponse;
  onClose(): void;
}

export function TransferOwnershipSheet({ property, onClose }: TransferOwnershipSheetProps) {
  const { t } = useTranslation();
  const membershipsQuery = useMembershipsQuery();
  const transferMutation = useTransferOwnershipMutation(property.id);
  const form = useAppForm({
    schema: transferSchema,
    defaultValues: { userId: '' },
    saveValues: transferMutation.mutateAsync,
    onSaved: () => {
      showSuccessToast(t('properties.transferred'));
      onClose();
    },
  });
  const options = (membershipsQuery.data ?? []).flatMap(
    ({ propertyId, userId, userName, inviteEmail, role }) =>
      propertyId === property.id && userId && role !== 'owner'
        ? [{ value: userId, label: joinDetails(userName, inviteEmail) }]
        : [],
  );

  return (
    <FormSheet
      form={form}
      title={t('properties.transfer')}
      subtitle={property.name}
      submitLabel={t('properties.confirmTransfer')}
      isDestructive
      isSubmitDisabled={options.length === 0}
      onClose={onClose}
    >
      <QueryContent isInline query={membershipsQuery} errorTitle={t('team.loadFailed')}>
        {() => (
          <SelectField
            form={form}
            name="userId"
            label={t('properties.newOwner')}
            hint={t('properties.newOwnerHint')}
            options={options}
          />
        )}
      </QueryContent>
      <Banner tone="warning" message={t('properties.transferWarning', { name: property.name })} />
    </FormSheet>
  );
}
