import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { StateMessage } from '@/components/states/StateMessage';
import { useScope, useScopeName } from '@/session/scope';
import { joinDetails } from '@/utils/text';

import { MemberRow } from '../components/MemberRow';
import { useMembershipsQuery } from '../hooks/teamQueries';
import { groupMemberships } from '../members';

export function TeamScreen() {
  const { t } = useTranslation();
  const { propertyId } = useScope();
  const scopeName = useScopeName();
  const membershipsQuery = useMembershipsQuery();
  const members = useMemo(
    () => groupMemberships(membershipsQuery.data ?? [], propertyId),
    [membershipsQuery.data, propertyId],
  );
  // The user is always a member, so a team of one is empty.
  const hasTeam = members.length > 1;
  const inviteAction = { label: t('team.invite'), onPress: () => router.navigate('/team/invite') };

  return (
    <ScreenLayout
      title={t('team.title')}
      subtitle={joinDetails(scopeName, hasTeam && t('team.memberCount', { count: members.length }))}
      createAction={hasTeam ? inviteAction : undefined}
    >
      <QueryList
        query={membershipsQuery}
        items={hasTeam ? members : []}
        getKey={(member) => member.email}
        getSectionTitle={(member) => t(`team.sections.${member.role}`)}
        renderItem={(member) => <MemberRow member={member} />}
        errorTitle={t('team.loadFailed')}
        emptyState={
          <StateMessage
            icon="people-outline"
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
            action={{ ...inviteAction, icon: 'add' }}
          />
        }
      />
    </ScreenLayout>
  );
}
