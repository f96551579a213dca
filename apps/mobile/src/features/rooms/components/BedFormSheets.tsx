import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Text } from '@/components/display/Text';
import { FormSheet } from '@/components/forms/FormSheet';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { toAmountInput } from '@/utils/money';
import { pickChanges } from '@/utils/pickChanges';

import {
  useBlockBedMutation,
  useCreateBedMutation,
  useUpdateBedMutation,
} from '../hooks/roomQueries';
import { bedSchema } from '../roomSchemas';
import type { BedSheetProps, RoomSheetProps } from './roomSheetTypes';

type BedValues = z.output<typeof bedSchema>;

interface BedFormSheetProps {
  title: string;
  subtitle: string;
  initialValues: BedValues;
  saveValues(values: BedValues): Promise<unknown>;
  onClose(): void;
}

function BedFormSheet({ initialValues, saveValues, ...sheetProps }: BedFormSheetProps) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: bedSchema,
    defaultValues: {
      label: initialValues.label,
      monthlyRent: toAmountInput(initialValues.monthlyRent),
    },
    saveValues,
    onSaved: () => {
      showSuccessToast(t('rooms.bedSaved'));
      sheetProps.onClose();
    },
  });

  return (
    <FormSheet form={form} submitLabel={t('rooms.saveBed')} {...sheetProps}>
      <EqualColumns>
        <TextField
          form={form}
          name="label"
          label={t('rooms.bedLabel')}
          autoCapitalize="characters"
          nextField="monthlyRent"
        />
        <AmountField form={form} name="monthlyRent" label={t('rooms.listedRent')} />
      </EqualColumns>
      <Text variant="small" color="secondaryText">
        {t('rooms.listedRentHint')}
      </Text>
    </FormSheet>
  );
}

export function AddBedSheet({ room, onClose }: RoomSheetProps) {
  const { t } = useTranslation();
  const createMutation = useCreateBedMutation();
  const label = Array.from('ABCDEFGH').find((letter) =>
    room.beds.every((bed) => bed.label !== letter),
  );

  return (
    <BedFormSheet
      title={t('rooms.addBed')}
      subtitle={t('rooms.roomName', { number: room.number })}
      initialValues={{ label: label ?? '', monthlyRent: room.beds[0]?.monthlyRent ?? '0' }}
      saveValues={(values) => createMutation.mutateAsync({ roomId: room.id, ...values })}
      onClose={onClose}
    />
  );
}

export function EditBedSheet({ bed, bedName, onClose }: BedSheetProps) {
  const { t } = useTranslation();
  const [originalBed] = useState(bed);
  const updateMutation = useUpdateBedMutation(bed.id);

  return (
    <BedFormSheet
      title={t('rooms.editBed')}
      subtitle={bedName}
      initialValues={originalBed}
      saveValues={(values) => updateMutation.mutateAsync(pickChanges(originalBed, values))}
      onClose={onClose}
    />
  );
}

export function BlockBedSheet({ bed, bedName, onClose }: BedSheetProps) {
  const { t } = useTranslation();
  const blockMutation = useBlockBedMutation(bed.id);

  return (
    <ReasonSheet
      title={t('rooms.blockBed')}
      subtitle={bedName}
      hint={t('rooms.blockHint')}
      successMessage={t('rooms.bedBlocked')}
      saveReason={blockMutation.mutateAsync}
      onClose={onClose}
    />
  );
}
