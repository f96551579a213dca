import type { MeterResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { ListRow } from '@/components/lists/ListRow';
import { formatShortDate } from '@/utils/dateFormat';
import { getCurrentPeriod, toIndiaDate, toPeriod } from '@/utils/dates';
import { formatAmount } from '@/utils/money';

import { formatReading } from '../electricityCalculations';
import { openMeterReadingForm } from '../navigation';

export function MeterRow({ meter }: { meter: MeterResponse }) {
  const { t } = useTranslation();
  const { lastReading, tenants } = meter;
  const isBilledThisMonth =
    lastReading !== null && toPeriod(toIndiaDate(lastReading.createdAt)) === getCurrentPeriod();
  const readingText = lastReading
    ? t('electricity.lastReading', {
        reading: formatReading(lastReading.reading),
        date: formatShortDate(toIndiaDate(lastReading.createdAt)),
      })
    : t('electricity.noReading');

  return (
    <ListRow
      title={t('rooms.roomName', { number: meter.roomNumber })}
      subtitle={readingText}
      leading={<IconTile icon="flash-outline" tone={tenants.length > 0 ? 'info' : 'neutral'} />}
      trailing={
        isBilledThisMonth ? (
          <>
            <Text variant="bodyStrong">{formatAmount(lastReading.amount)}</Text>
            <Badge tone="success" label={t('electricity.billedThisMonth')} />
          </>
        ) : (
          <Text variant="small" color="secondaryText">
            {t('electricity.tenantCount', { count: tenants.length })}
          </Text>
        )
      }
      onPress={() => openMeterReadingForm(meter)}
    />
  );
}
