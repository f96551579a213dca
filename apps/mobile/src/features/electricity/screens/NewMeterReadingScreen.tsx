import type { MeterResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryGate } from '@/components/states/QueryGate';
import { StateMessage } from '@/components/states/StateMessage';
import { goBack } from '@/utils/navigation';

import { MeterReadingForm } from '../components/MeterReadingForm';
import { useMetersQuery } from '../hooks/meterQueries';

function findLatestRate(meters: MeterResponse[]): string | undefined {
  const [latestReading] = meters
    .flatMap(({ lastReading }) => lastReading ?? [])
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
  return latestReading?.rate;
}

export function NewMeterReadingScreen() {
  const { t } = useTranslation();
  const { propertyId, roomId } = useLocalSearchParams<{ propertyId: string; roomId: string }>();
  const metersQuery = useMetersQuery(propertyId);
  const title = t('electricity.billRoom');

  return (
    <QueryGate query={metersQuery} title={title} errorTitle={t('electricity.loadFailed')}>
      {(meters) => {
        const meter = meters.find((candidate) => candidate.roomId === roomId);
        return meter && meter.tenants.length > 0 ? (
          <MeterReadingForm
            meter={meter}
            suggestedRate={meter.lastReading?.rate ?? findLatestRate(meters)}
          />
        ) : (
          <ScreenLayout title={title}>
            <StateMessage
              icon="flash-off-outline"
              tone="neutral"
              title={t('electricity.noTenantsTitle')}
              message={t('electricity.noTenantsMessage')}
              action={{ label: t('common.goBack'), variant: 'outline', onPress: goBack }}
            />
          </ScreenLayout>
        );
      }}
    </QueryGate>
  );
}
