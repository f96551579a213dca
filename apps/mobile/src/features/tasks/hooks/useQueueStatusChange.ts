import { showSuccessToast } from '@/components/overlays/toastStore';
import { useOutboxActions } from '@/offline/useOutbox';

import { taskStatusEntity, type TaskReference, type TaskStatusChange } from '../taskStatusEntity';

/** Returns a function that queues a change of `task`, in place of `draftItemId` if given. */
export function useQueueStatusChange(
  task: TaskReference,
  draftItemId?: string,
): (change: TaskStatusChange) => void {
  const { enqueueItem, replaceItem } = useOutboxActions();
  const { id, propertyId, type, roomNumber, assetName } = task;

  return (change) => {
    const payload = { task: { id, propertyId, type, roomNumber, assetName }, change };
    if (draftItemId) {
      replaceItem(draftItemId, taskStatusEntity, payload);
    } else {
      enqueueItem(taskStatusEntity, payload);
    }
    showSuccessToast(taskStatusEntity.describePayload(payload).title);
  };
}
