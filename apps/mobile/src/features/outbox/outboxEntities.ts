import { paymentEntity } from '@/features/payments/paymentEntity';
import { taskStatusEntity } from '@/features/tasks/taskStatusEntity';
import { commentEntity, ticketEntity, ticketStatusEntity } from '@/features/tickets/ticketEntities';
import type { OutboxEntity, OutboxItem } from '@/offline/outboxTypes';

const OUTBOX_ENTITIES: OutboxEntity[] = [
  paymentEntity,
  taskStatusEntity,
  ticketEntity,
  ticketStatusEntity,
  commentEntity,
];

export function getOutboxEntity(item: OutboxItem): OutboxEntity {
  const entity = OUTBOX_ENTITIES.find(({ name }) => name === item.entity);
  if (!entity) {
    throw new Error(`OUTBOX_ENTITIES has no entity named "${item.entity}"`);
  }
  return entity;
}
