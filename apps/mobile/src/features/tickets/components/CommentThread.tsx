import type { CommentResponse } from '@roostdesk/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/display/Avatar';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { spacing } from '@/design-system';
import { useOutboxItems } from '@/offline/useOutbox';
import { useSession } from '@/session/stores';
import { formatRecentTime } from '@/utils/dateFormat';
import { getFirstName, joinDetails } from '@/utils/text';

import { useCommentsQuery } from '../hooks/ticketQueries';
import type { TicketView } from '../hooks/useTicketOutbox';
import { TICKET_ICONS } from '../ticketDisplay';
import { commentEntity } from '../ticketEntities';

export function CommentThread({ ticket }: { ticket: TicketView }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const commentsQuery = useCommentsQuery(ticket);
  const comments = ticket.isQueued ? [] : commentsQuery.data;
  const queuedItems = useOutboxItems(commentEntity).filter(
    ({ payload }) =>
      payload.ticket.id === ticket.id && !comments?.some(({ id }) => id === payload.comment.id),
  );

  return (
    <Section title={t('tickets.comments')}>
      <Column>
        {!comments && (
          <QueryPlaceholder
            query={commentsQuery}
            errorTitle={t('tickets.commentsLoadFailed')}
            isInline
          />
        )}
        {comments?.length === 0 && queuedItems.length === 0 && (
          <Text color="secondaryText">{t('tickets.noComments')}</Text>
        )}
        {comments?.map((comment) => (
          <ThreadEntry key={comment.id} comment={comment} />
        ))}
        {queuedItems.map((item) => (
          <CommentBubble key={item.id} authorName={user.name} body={item.payload.comment.body}>
            <OutboxBadge items={[item]} />
          </CommentBubble>
        ))}
      </Column>
    </Section>
  );
}

function ThreadEntry({ comment }: { comment: CommentResponse }) {
  const { t } = useTranslation();
  const { authorName, body, status } = comment;
  const time = formatRecentTime(comment.createdAt);
  const name = authorName ? getFirstName(authorName) : t('tickets.marketplace');

  return (
    <>
      {body !== '' && (
        <CommentBubble authorName={authorName} body={body}>
          <Text variant="small" color="secondaryText">
            {time}
          </Text>
        </CommentBubble>
      )}
      {status && (
        <Text variant="small" color="secondaryText" align="center">
          {joinDetails(t(`tickets.statusEvents.${status}`, { name }), time)}
        </Text>
      )}
    </>
  );
}

interface CommentBubbleProps {
  /** Null for the marketplace. */
  authorName: string | null;
  body: string;
  /** The time or a badge, beside the name. */
  children: ReactNode;
}

function CommentBubble({ authorName, body, children }: CommentBubbleProps) {
  const { t } = useTranslation();

  return (
    <Row gap="sm" align="flex-start">
      {authorName ? (
        <Avatar name={authorName} />
      ) : (
        <IconTile icon={TICKET_ICONS.to_marketplace} isRound />
      )}
      <Card style={styles.bubble}>
        <Row gap="none" justify="space-between" wrap style={styles.heading}>
          <Text variant="bodyStrong" style={styles.authorName}>
            {authorName ?? t('tickets.marketplace')}
          </Text>
          {children}
        </Row>
        <Text selectable>{body}</Text>
      </Card>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: { flex: 1, gap: 2, padding: spacing.md },
  heading: { columnGap: spacing.sm },
  authorName: { flexShrink: 1 },
});
