import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryView } from '@/components/states/QueryView';
import { StateMessage } from '@/components/states/StateMessage';
import { goBack } from '@/utils/navigation';

import { MemberAccess } from '../components/MemberAccess';
import { MemberCard } from '../components/MemberCard';
import { useMembershipsQuery } from '../hooks/teamQueries';
import { groupMemberships } from '../members';

export function MemberScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const membershipsQuery = useMembershipsQuery();
  const member = groupMemberships(membershipsQuery.data ?? []).find(({ memberships }) =>
    memberships.some((membership) => membership.id === id),
  );

  return (
    <ScreenLayout title={t('team.memberTitle')}>
      <QueryView query={membershipsQuery} errorTitle={t('team.loadFailed')}>
        {() =>
          member ? (
            <>
              <MemberCard member={member} />
              <MemberAccess member={member} />
            </>
          ) : (
            <StateMessage
              icon="person-outline"
              tone="neutral"
              title={t('team.memberGoneTitle')}
              message={t('team.memberGoneMessage')}
              action={{ label: t('common.goBack'), variant: 'outline', onPress: goBack }}
            />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
