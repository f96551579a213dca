import type { PropertyResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { useOutboxActions } from '@/offline/useOutbox';
import { useScope } from '@/session/scope';

import { TicketFields } from '../components/TicketFields';
import { useTicketForm } from '../hooks/useTicketForm';
import { parseTicketKind } from '../ticketDisplay';
import { ticketEntity } from '../ticketEntities';

export function NewTicketScreen() {
  const { t } = useTranslation();
  // "All properties" would not list a ticket of a property where the user is staff.
  const permission = useScope().isAllProperties ? 'manage_work' : 'do_own_work';

  return (
    <PropertyPrompt title={t('tickets.raise')} permission={permission}>
      {(property) => <NewTicketForm property={property} />}
    </PropertyPrompt>
  );
}

function NewTicketForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const { enqueueItem } = useOutboxActions();
  const { kind, assetId } = useLocalSearchParams<{ kind?: string; assetId?: string }>();
  const canManage = useScope().hasPermission('manage_work', property.id);
  const form = useTicketForm({
    initialTicket: {
      propertyId: property.id,
      kind: canManage ? (parseTicketKind(kind) ?? 'tenant') : 'reactive',
      assetId,
    },
    propertyName: property.name,
    savePayload: (payload) => enqueueItem(ticketEntity, payload),
  });

  return (
    <FormScreen
      form={form}
      title={t('tickets.raise')}
      subtitle={property.name}
      submitLabel={t('tickets.raise')}
      worksOffline
    >
      <TicketFields form={form} propertyId={property.id} draftKey={`new-ticket:${property.id}`} />
    </FormScreen>
  );
}
