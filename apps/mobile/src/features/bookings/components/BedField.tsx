import type { BedResponse, RoomResponse } from '@roostdesk/contracts';
import { useMemo } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { SelectField } from '@/components/forms/SelectField';
import type { FieldProps } from '@/components/forms/useField';
import { BED_STATUSES, formatBedCode } from '@/features/rooms/bedDisplay';
import { BedStatusBadge } from '@/features/rooms/components/BedStatusBadge';
import { formatAmount } from '@/utils/money';

export interface BedFieldProps<TInput extends FieldValues> extends FieldProps<TInput> {
  rooms: RoomResponse[];
  onSelect?(bed: BedResponse): void;
}

/** Lists vacant beds first, then the others with their status. */
export function BedField<TInput extends FieldValues>({
  rooms,
  onSelect,
  ...fieldProps
}: BedFieldProps<TInput>) {
  const { t } = useTranslation();
  const options = useMemo(() => {
    const bedOptions = rooms.flatMap((room) =>
      room.beds.map((bed) => ({
        bed,
        value: bed.id,
        label: t('rooms.roomName', {
          number: formatBedCode({ roomNumber: room.number, bedLabel: bed.label }),
        }),
      })),
    );
    return BED_STATUSES.flatMap((status) => bedOptions.filter(({ bed }) => bed.status === status));
  }, [rooms, t]);

  return (
    <SelectField
      {...fieldProps}
      options={options}
      renderTrailing={({ bed }) => (
        <>
          <Text variant="small" color="secondaryText">
            {formatAmount(bed.monthlyRent)}
          </Text>
          <BedStatusBadge status={bed.status} />
        </>
      )}
      onSelect={({ bed }) => onSelect?.(bed)}
    />
  );
}
