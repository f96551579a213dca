import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/controls/Touchable';
import { Text } from '@/components/display/Text';
import { Card, CARD_PADDING } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { formatRecentTime } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

import type { LocalTask } from '../queuedChanges';
import { formatTaskHeadline, formatTaskSubheading } from '../taskDisplay';
import { isTaskOpen, isTaskOverdue } from '../taskFilters';
import { NextStepButton } from './TaskButtons';
import { TaskBadge } from './TaskBadges';
import { TaskIcon } from './TaskIcon';

// The touch target extends over the card's padding.
const SUMMARY_STYLE = { margin: -CARD_PADDING, padding: CARD_PADDING };

/** A task as staff see it: few words, and one button once it is due. */
export function TaskCard({ task }: { task: LocalTask }) {
  const { t } = useTranslation();
  const { status, completedAt } = task;
  const hasBadge = status !== 'scheduled' || isTaskOverdue(task) || task.queuedItems.length > 0;

  return (
    <Card>
      <Touchable style={SUMMARY_STYLE} onPress={() => router.navigate(`/tasks/${task.id}`)}>
        <Row>
          <TaskIcon task={task} />
          <Column gap="none" fill>
            <Text variant="heading">{formatTaskHeadline(task)}</Text>
            <Text variant="small" color="secondaryText">
              {completedAt && (status === 'done' || status === 'skipped')
                ? t(`tasks.finishedAt.${status}`, { time: formatRecentTime(completedAt) })
                : formatTaskSubheading(task)}
            </Text>
          </Column>
          {hasBadge && <TaskBadge task={task} />}
        </Row>
      </Touchable>
      {isTaskOpen(task) && task.dueDate <= getToday() && <NextStepButton task={task} />}
    </Card>
  );
}
