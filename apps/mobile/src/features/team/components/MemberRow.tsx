import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { Row } from '@/components/layout/Flex';
import { ListRow } from '@/components/lists/ListRow';
import { useSession } from '@/session/stores';
import { joinDetails } from '@/utils/text';

import type { Member } from '../members';
import { MemberAvatar } from './MemberAvatar';

const MAX_NAMED_PROPERTY_COUNT = 2;
/** Aligns the badge below the text. Beside the text, it would split the e-mail address. */
const BADGE_ROW_STYLE = { paddingLeft: 52 };

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const propertyLabels = member.memberships.map(({ propertyName, role }) =>
    role === member.role
      ? propertyName
      : t('team.propertyWithRole', { property: propertyName, role: t(`common.roles.${role}`) }),
  );

  return (
    <ListRow
      title={member.userId === user.id ? t('team.you', { name: member.name }) : member.name}
      subtitle={
        propertyLabels.length > MAX_NAMED_PROPERTY_COUNT
          ? t('properties.propertyCount', { count: propertyLabels.length })
          : joinDetails(...propertyLabels)
      }
      leading={<MemberAvatar member={member} />}
      hasChevron={!member.isInvited}
      onPress={() => router.navigate(`/team/${member.id}`)}
    >
      {member.isInvited && (
        <Row style={BADGE_ROW_STYLE}>
          <Badge tone="warning" label={t('team.invited')} />
        </Row>
      )}
    </ListRow>
  );
}
