import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { QueryState } from '@/api/queryState';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ActionMenu } from '@/components/overlays/ActionMenu';
import { QueryGate } from '@/components/states/QueryGate';
import { StaleDataBanner } from '@/components/states/StaleDataBanner';
import { useRefreshControl } from '@/components/states/useRefreshControl';
import { spacing } from '@/design-system';
import { useScope } from '@/session/scope';
import { joinDetails } from '@/utils/text';

import { AssignSheet } from '../components/AssignSheet';
import { CommentComposer } from '../components/CommentComposer';
import { CommentThread } from '../components/CommentThread';
import { TicketCard } from '../components/TicketCard';
import { useTicketQuery } from '../hooks/ticketQueries';
import type { TicketView } from '../hooks/useTicketOutbox';
import { useTicketActions } from '../hooks/useTicketActions';

export function TicketDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTicketQuery(id);

  return (
    <QueryGate
      query={query}
      title={t('tickets.detailTitle')}
      errorTitle={t('tickets.detailLoadFailed')}
    >
      {(ticket) => <TicketDetail key={ticket.id} ticket={ticket} query={query} />}
    </QueryGate>
  );
}

function TicketDetail({ ticket, query }: { ticket: TicketView; query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { isAllProperties, hasPermission } = useScope();
  const { closeTicket } = useTicketActions(ticket);
  const scrollViewRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const shouldScrollToEndRef = useRef(false);
  const [isAssigning, setIsAssigning] = useState(false);
  const openAssignSheet = () => setIsAssigning(true);

  const isClosed = ticket.status === 'closed';
  const canManage = hasPermission('manage_work', ticket.propertyId);
  const canAssign = canManage && !ticket.isQueued && !isClosed;

  function scrollToNewComment() {
    if (shouldScrollToEndRef.current) {
      shouldScrollToEndRef.current = false;
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <ScreenLayout
      title={t('tickets.detailTitle')}
      subtitle={joinDetails(
        t(`tickets.kinds.${ticket.kind}`),
        isAllProperties && ticket.propertyName,
      )}
      actions={
        <ActionMenu
          title={ticket.title}
          actions={[
            {
              label: t('tickets.assign'),
              icon: 'person-outline',
              isHidden: !canAssign,
              onPress: openAssignSheet,
            },
            {
              label: t('tickets.actions.closed'),
              icon: 'archive-outline',
              isHidden: isClosed || ticket.kind === 'to_marketplace',
              onPress: closeTicket,
            },
          ]}
        />
      }
      footer={
        <CommentComposer ticket={ticket} onQueued={() => (shouldScrollToEndRef.current = true)} />
      }
    >
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        refreshControl={useRefreshControl()}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: spacing.md, padding: spacing.lg }}
        onContentSizeChange={scrollToNewComment}
      >
        {!ticket.isQueued && <StaleDataBanner query={query} />}
        <TicketCard ticket={ticket} onAssign={canAssign ? openAssignSheet : undefined} />
        <CommentThread ticket={ticket} />
      </KeyboardAwareScrollView>
      {isAssigning && <AssignSheet ticket={ticket} onClose={() => setIsAssigning(false)} />}
    </ScreenLayout>
  );
}
