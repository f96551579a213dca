import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { useRoomsQuery } from '@/features/rooms/hooks/roomQueries';
import { formatPaise } from '@/utils/money';

import { summarizeVacancies } from '../summarizeVacancies';

/** What the manager can offer a visitor. It is absent until the rooms load, and when all are full. */
export function VacancySection({ propertyId }: { propertyId: string }) {
  const { t } = useTranslation();
  const vacancies = summarizeVacancies(useRoomsQuery(propertyId).data ?? []);

  if (vacancies.length === 0) {
    return null;
  }
  return (
    <Section title={t('visits.vacantBeds')}>
      <RowGroup>
        {vacancies.map(({ sharing, roomNumbers, lowestRentPaise }) => (
          <ListRow
            key={sharing}
            title={t('visits.sharing', { count: sharing })}
            subtitle={t('visits.roomNumbers', {
              count: roomNumbers.length,
              numbers: roomNumbers.join(', '),
            })}
            leading={<IconTile icon="bed-outline" tone="success" />}
            trailing={
              <Text variant="smallStrong">
                {t('visits.lowestRent', { amount: formatPaise(lowestRentPaise) })}
              </Text>
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
