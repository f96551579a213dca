import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';
import { formatFloor } from '@/features/rooms/bedDisplay';
import { useScope, useScopeName } from '@/session/scope';
import { joinDetails } from '@/utils/text';

import { MeterRow } from '../components/MeterRow';
import { useMetersQuery } from '../hooks/meterQueries';

export function MetersScreen() {
  const { t } = useTranslation();
  const { propertyId, isAllProperties } = useScope();
  const scopeName = useScopeName();
  const metersQuery = useMetersQuery(propertyId);

  return (
    <ScreenLayout title={t('electricity.title')} subtitle={scopeName}>
      <QueryList
        query={metersQuery}
        items={metersQuery.data}
        getKey={(meter) => meter.roomId}
        getSectionTitle={(meter) =>
          joinDetails(isAllProperties && meter.propertyName, formatFloor(meter.floor))
        }
        renderItem={(meter) => <MeterRow meter={meter} />}
        errorTitle={t('electricity.loadFailed')}
        emptyState={
          <StateMessage
            icon="flash-outline"
            title={t('electricity.emptyTitle')}
            message={t('electricity.emptyMessage')}
            action={{
              label: t('rooms.addRooms'),
              icon: 'add',
              onPress: () => router.navigate('/rooms/new'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
