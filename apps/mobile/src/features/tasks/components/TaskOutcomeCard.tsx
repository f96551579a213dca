import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { PhotoView } from '@/features/photos/components/PhotoView';
import { toQueuedPhoto, toUploadedPhoto } from '@/features/photos/photoSchema';
import { useSession } from '@/session/stores';
import { formatDateTime } from '@/utils/dateFormat';

import type { LocalTask } from '../queuedChanges';
import { TaskIcon } from './TaskIcon';

interface TaskOutcomeCardProps {
  task: LocalTask;
  /** False while the outcome exists only in this phone's outbox. */
  isSaved: boolean;
}

/** Who finished the task and when, with their note and photo. An open task renders nothing. */
export function TaskOutcomeCard({ task, isSaved }: TaskOutcomeCardProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { status, completedAt, photoId } = task;
  const remark = task.note ?? task.skipReason;

  if (!completedAt || (status !== 'done' && status !== 'skipped')) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        title={t(`tasks.finishedBy.${status}`, {
          name: isSaved ? task.completedByName : user.name,
        })}
        subtitle={formatDateTime(completedAt)}
        leading={<TaskIcon task={task} />}
      >
        {remark ? <Text>{remark}</Text> : null}
        <PhotoView photo={isSaved ? toUploadedPhoto(photoId) : toQueuedPhoto(photoId)} />
      </ListRow>
    </RowGroup>
  );
}
