import type { PropertyResponse, RoomResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatPaise, toPaise } from '@/utils/money';

interface VacancyGroup {
  sharing: number;
  rentPaise: number;
  bedCount: number;
}

/** Counts the vacant beds by sharing and rent, smallest room and lowest rent first. */
export function groupVacantBeds(rooms: RoomResponse[]): VacancyGroup[] {
  const groups = new Map<string, VacancyGroup>();
  for (const { sharing, beds } of rooms) {
    for (const { monthlyRent } of beds.filter(({ status }) => status === 'vacant')) {
      const key = `${sharing}:${monthlyRent}`;
      const bedCount = (groups.get(key)?.bedCount ?? 0) + 1;
      groups.set(key, { sharing, rentPaise: toPaise(monthlyRent), bedCount });
    }
  }
  return [...groups.values()].sort(
    (first, second) => first.sharing - second.sharing || first.rentPaise - second.rentPaise,
  );
}

export function buildVacancyMessage(property: PropertyResponse, groups: VacancyGroup[]): string {
  return [
    t('vacancies.text.heading', { property: property.name, city: property.city }),
    t(`vacancies.text.genderPolicies.${property.genderPolicy}`),
    '',
    ...groups.map(({ sharing, rentPaise, bedCount }) =>
      t(sharing === 1 ? 'vacancies.text.single' : 'vacancies.text.shared', {
        sharing,
        count: bedCount,
        rent: formatPaise(rentPaise),
      }),
    ),
    '',
    t('vacancies.text.closing'),
  ].join('\n');
}
