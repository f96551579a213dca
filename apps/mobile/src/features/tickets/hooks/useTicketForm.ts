import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { z } from 'zod';

import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { photoSchema, toQueuedPhoto } from '@/features/photos/photoSchema';
import { useWorkOptionsQuery } from '@/features/work/hooks/workOptionQueries';
import { createOptionalTextSchema, createTextSchema } from '@/utils/fieldSchemas';
import { goBack } from '@/utils/navigation';

import { TICKET_KINDS, TICKET_PRIORITIES } from '../ticketDisplay';
import type { TicketPayload } from '../ticketEntities';

const optionalIdSchema = z.string().transform((id) => id || null);

const ticketSchema = z.object({
  kind: z.enum(TICKET_KINDS),
  title: createTextSchema(80),
  description: createOptionalTextSchema(2000).transform((description) => description ?? ''),
  category: z.string(),
  priority: z.enum(TICKET_PRIORITIES),
  roomId: optionalIdSchema,
  assetId: optionalIdSchema,
  assigneeId: optionalIdSchema,
  photo: photoSchema,
});

export type TicketFormInput = z.input<typeof ticketSchema>;

type TicketDraft = TicketPayload['ticket'];

interface TicketFormOptions {
  initialTicket: Partial<TicketDraft> & Pick<TicketDraft, 'propertyId' | 'kind'>;
  propertyName: string;
  savePayload(payload: TicketPayload): void;
}

export function useTicketForm(options: TicketFormOptions): AppForm<TicketFormInput> {
  const { initialTicket, propertyName, savePayload } = options;
  const { propertyId } = initialTicket;
  const { rooms = [], assets = [], assignees = [] } = useWorkOptionsQuery(propertyId).data ?? {};

  return useAppForm({
    schema: ticketSchema,
    defaultValues: {
      kind: initialTicket.kind,
      title: initialTicket.title ?? '',
      description: initialTicket.description ?? '',
      category: initialTicket.category ?? 'Other',
      priority: initialTicket.priority ?? 'medium',
      roomId: initialTicket.roomId ?? '',
      assetId: initialTicket.assetId ?? '',
      assigneeId: initialTicket.assigneeId ?? '',
      photo: toQueuedPhoto(initialTicket.photoId),
    },
    saveValues: ({ photo, ...fields }) =>
      savePayload({
        ticket: {
          ...fields,
          // An edited draft keeps its id, which its queued comments refer to.
          id: initialTicket.id ?? randomUUID(),
          propertyId,
          photoId: photo?.id ?? null,
        },
        names: {
          propertyName,
          roomNumber: rooms.find(({ id }) => id === fields.roomId)?.number ?? null,
          assetName: assets.find(({ id }) => id === fields.assetId)?.name ?? null,
          assigneeName: assignees.find(({ id }) => id === fields.assigneeId)?.name ?? null,
        },
      }),
    onSaved: () => {
      showSuccessToast(t('tickets.raised'));
      goBack();
    },
  });
}
