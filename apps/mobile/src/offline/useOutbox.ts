import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { createRequiredContext } from '@/utils/createRequiredContext';

import type { OutboxActions, OutboxStore } from './outboxStore';
import type { OutboxEntity, OutboxItem } from './outboxTypes';

const [OutboxContext, useOutboxStore] = createRequiredContext<OutboxStore>('OutboxContext');
export { OutboxContext };

export function useOutboxActions(): OutboxActions {
  return useOutboxStore().getState();
}

export function useAllOutboxItems(): OutboxItem[] {
  return useStore(useOutboxStore(), (state) => state.items);
}

/** Returns the queued items of `entity`, oldest first. Screens derive Pending rows from these. */
export function useOutboxItems<TPayload>(entity: OutboxEntity<TPayload>): OutboxItem<TPayload>[] {
  return useStore(
    useOutboxStore(),
    useShallow((state) =>
      state.items.filter((item): item is OutboxItem<TPayload> => item.entity === entity.name),
    ),
  );
}
