import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { formatShortDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';

import { useResendInviteMutation } from '../hooks/teamQueries';
import type { Member } from '../members';
import { MemberAvatar } from './MemberAvatar';

export function MemberCard({ member }: { member: Member }) {
  const { t } = useTranslation();
  const resendMutation = useResendInviteMutation(member.id);

  return (
    <Card>
      <Row>
        <MemberAvatar member={member} />
        <Column gap="none" fill>
          <Text variant={member.isInvited ? 'bodyStrong' : 'heading'}>{member.name}</Text>
          <Text variant="small" color="secondaryText">
            {member.isInvited
              ? t('team.invitePending', { date: formatShortDate(toIndiaDate(member.invitedAt)) })
              : member.email}
          </Text>
        </Column>
      </Row>
      {member.isInvited && (
        <Button
          label={t('team.resend')}
          icon="paper-plane-outline"
          variant="tonal"
          isLoading={resendMutation.isPending}
          onPress={() =>
            showOutcomeToast(
              resendMutation.mutateAsync(),
              t('team.inviteSent', { email: member.email }),
            )
          }
        />
      )}
    </Card>
  );
}
