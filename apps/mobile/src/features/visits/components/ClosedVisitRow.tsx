import type { VisitResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';

import { Avatar } from '@/components/display/Avatar';
import { ListRow } from '@/components/lists/ListRow';
import { useScope } from '@/session/scope';
import { formatDateTime } from '@/utils/dateFormat';
import { joinDetails } from '@/utils/text';

import { VisitStatusBadge } from './VisitStatusBadge';

export function ClosedVisitRow({ visit }: { visit: VisitResponse }) {
  const { isAllProperties } = useScope();

  return (
    <ListRow
      title={visit.visitorName}
      subtitle={joinDetails(
        isAllProperties && visit.propertyName,
        formatDateTime(visit.scheduledAt),
      )}
      leading={<Avatar name={visit.visitorName} />}
      trailing={<VisitStatusBadge visit={visit} />}
      onPress={() => router.navigate(`/visits/${visit.id}`)}
    />
  );
}
