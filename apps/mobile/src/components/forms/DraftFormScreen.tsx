import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/api/errors';
import type { OutboxEntity, OutboxItem } from '@/offline/outboxTypes';
import { useOutboxItems } from '@/offline/useOutbox';

import { Banner } from '../display/Banner';
import { FormScreen } from './FormScreen';
import type { FormSubmission } from './useAppForm';

interface DraftGateProps<TPayload> {
  entity: OutboxEntity<TPayload>;
  children(draftItem: OutboxItem<TPayload>): ReactNode;
}

/** Passes on the rejected item that the route's `itemId` names, as it was when the route opened. */
export function DraftGate<TPayload>({ entity, children }: DraftGateProps<TPayload>) {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const items = useOutboxItems(entity);
  const [draftItem] = useState(() =>
    items.find(({ id, status }) => id === itemId && status === 'rejected'),
  );

  return draftItem ? children(draftItem) : <Redirect href="/unsent-changes" />;
}

interface DraftFormScreenProps extends PropsWithChildren {
  form: FormSubmission;
  draftItem: OutboxItem;
  title: string;
  subtitle?: string;
}

/** The form that edits a rejected outbox item, below the server's reason. */
export function DraftFormScreen({ draftItem, children, ...screenProps }: DraftFormScreenProps) {
  const { t } = useTranslation();

  return (
    <FormScreen {...screenProps} submitLabel={t('outbox.resend')} worksOffline>
      {draftItem.lastError && (
        <Banner tone="danger" message={getFailureMessage(draftItem.lastError)} />
      )}
      {children}
    </FormScreen>
  );
}
