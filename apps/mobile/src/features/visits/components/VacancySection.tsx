import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { useRoomsQuery } from '@/features/rooms/hooks/roomQueries';
import { groupVacantBeds } from '@/features/vacancies/vacancyMessage';
import { formatPaise } from '@/utils/money';

/** What the manager can offer a visitor. It is absent until the rooms load, and when all are full. */
export function VacancySection({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const groups = groupVacantBeds(useRoomsQuery(propertyId).data ?? []);

  if (groups.length === 0) {
    return null;
  }
  return (
    <Section title={t('visits.bedsToOffer')}>
      <RowGroup>
        {groups.map(({ sharing, rentPaise, bedCount }) => (
          <ListRow
            key={`${sharing}:${rentPaise}`}
            title={t('visits.sharing', { count: sharing })}
            subtitle={t('dashboard.vacantBeds', { count: bedCount })}
            leading={<IconTile icon="bed-outline" tone="success" />}
            trailing={<Text variant="bodyStrong">{formatPaise(rentPaise)}</Text>}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
