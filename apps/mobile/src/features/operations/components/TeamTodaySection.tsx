import type { AssigneeProgress } from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { Avatar } from '@/components/display/Avatar';
import { IconTile } from '@/components/display/IconTile';
import { ProgressBar } from '@/components/display/ProgressBar';
import { SummaryLine } from '@/components/display/SummaryLine';
import { RowGroup } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { QueryContent } from '@/components/states/QueryView';
import { spacing } from '@/design-system';
import { getProgressOptions } from '@/features/tasks/hooks/taskQueries';
import { useScope } from '@/session/scope';
import { getToday } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** A portfolio can have hundreds of staff, and this list is not virtualized. */
const PAGE_SIZE = 10;

export function TeamTodaySection() {
  const { t } = useTranslation();
  const { propertyId } = useScope();
  const query = useQuery(getProgressOptions({ propertyId, day: getToday() }));
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);

  return (
    <Section title={t('operations.teamToday')}>
      <QueryContent isInline query={query} errorTitle={t('operations.teamLoadFailed')}>
        {({ items }) => (
          <RowGroup>
            {items.length === 0 && (
              <ListRow
                title={t('tasks.noWorkTitle')}
                subtitle={t('operations.teamEmptyMessage')}
                leading={<IconTile icon="people-outline" tone="neutral" />}
              />
            )}
            {items.slice(0, rowLimit).map((progress) => (
              <AssigneeRow key={progress.assigneeId ?? ''} {...progress} />
            ))}
            {items.length > rowLimit && (
              <LinkButton
                label={t('operations.showMore')}
                onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
              />
            )}
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

function AssigneeRow({ assigneeName, doneCount, openCount, skippedCount }: AssigneeProgress) {
  const { t } = useTranslation();
  const totalCount = doneCount + openCount;

  return (
    <Row style={{ paddingVertical: spacing.md }}>
      {assigneeName ? (
        <Avatar name={assigneeName} />
      ) : (
        <IconTile icon="person-outline" tone="neutral" isRound />
      )}
      <Column gap="sm" fill>
        <SummaryLine
          label={assigneeName ?? t('work.unassigned')}
          value={joinDetails(
            totalCount > 0 && t('operations.doneOfTotal', { doneCount, totalCount }),
            skippedCount > 0 && t('operations.skippedCount', { count: skippedCount }),
          )}
        />
        <ProgressBar segments={[{ value: doneCount, color: 'successSolid' }]} total={totalCount} />
      </Column>
    </Row>
  );
}
