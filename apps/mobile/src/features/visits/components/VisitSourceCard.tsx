import type { VisitResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { formatDateTime } from '@/utils/dateFormat';

const SOURCE_ICONS = { online: 'globe-outline', walkin: 'walk-outline' } as const;

export function VisitSourceCard({ visit: { source, createdAt } }: { visit: VisitResponse }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow
        title={t(`visits.sources.${source}`)}
        subtitle={t(`visits.addedAt.${source}`, { time: formatDateTime(createdAt) })}
        leading={<IconTile icon={SOURCE_ICONS[source]} />}
      />
    </RowGroup>
  );
}
