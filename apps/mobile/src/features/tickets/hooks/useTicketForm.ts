import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';

import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { toQueuedPhoto } from '@/features/photos/photoSchema';
import { useWorkOptionsQuery } from '@/features/work/hooks/workOptionQueries';
import { goBack } from '@/utils/navigation';

import type { TicketPayload } from '../ticketEntities';
import { ticketSchema, type TicketFormInput } from '../ticketSchemas';

type TicketDraft = TicketPayload['ticket'];

interface TicketFormOptions {
  initialTicket: Partial<TicketDraft> & Pick<TicketDraft, 'propertyId' | 'kind'>;
  propertyName: string;
  savePayload(payload: TicketPayload): void;
}

/** A draft can name a record that is no longer in `options`, which the form shows as none. */
function getSelectedId(id: string | null, options: { id: string }[] | undefined): string | null {
  return options && !options.some((option) => option.id === id) ? null : id;
}

export function useTicketForm(options: TicketFormOptions): AppForm<TicketFormInput> {
  const { initialTicket, propertyName, savePayload } = options;
  const { propertyId } = initialTicket;
  const { rooms, assets, assignees } = useWorkOptionsQuery(propertyId).data ?? {};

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
          roomId: getSelectedId(fields.roomId, rooms),
          assetId: getSelectedId(fields.assetId, assets),
          assigneeId: getSelectedId(fields.assigneeId, assignees),
          photoId: photo?.id ?? null,
        },
        names: {
          propertyName,
          roomNumber: rooms?.find(({ id }) => id === fields.roomId)?.number ?? null,
          assetName: assets?.find(({ id }) => id === fields.assetId)?.name ?? null,
          assigneeName: assignees?.find(({ id }) => id === fields.assigneeId)?.name ?? null,
        },
      }),
    onSaved: () => {
      showSuccessToast(t('tickets.raised'));
      goBack();
    },
  });
}
