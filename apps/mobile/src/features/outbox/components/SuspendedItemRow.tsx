import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/api/errors';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { ListRow } from '@/components/lists/ListRow';
import { confirmAction } from '@/components/overlays/confirmAction';
import { OutboxBadge } from '@/components/states/OutboxBadge';
import { PhotoView } from '@/features/photos/components/PhotoView';
import { toQueuedPhoto } from '@/features/photos/photoSchema';
import { isPermanentlyRejected } from '@/offline/outboxPolicy';
import type { OutboxItem } from '@/offline/outboxTypes';
import { useOutboxActions } from '@/offline/useOutbox';
import { joinDetails } from '@/utils/text';

import { getOutboxEntity } from '../outboxEntities';

export function SuspendedItemRow({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { removeItem } = useOutboxActions();
  const entity = getOutboxEntity(item);
  const { icon, title, subtitle, note } = entity.describePayload(item.payload);
  const canResend = !isPermanentlyRejected(item, entity);

  async function discardItem() {
    const isConfirmed = await confirmAction({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage', { change: joinDetails(title, subtitle) }),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) {
      removeItem(item.id);
    }
  }

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      leading={<IconTile icon={icon} tone="danger" />}
      trailing={<OutboxBadge items={[item]} />}
    >
      {note ? <Text selectable>{note}</Text> : null}
      {!canResend && <PhotoView photo={toQueuedPhoto(item.photo?.id)} />}
      {item.lastError && <Banner tone="danger" message={getFailureMessage(item.lastError)} />}
      <EqualColumns>
        <Button label={t('common.discard')} variant="outline" onPress={discardItem} />
        {canResend && <ResendButton item={item} />}
      </EqualColumns>
    </ListRow>
  );
}

function ResendButton({ item }: { item: OutboxItem }) {
  const { t } = useTranslation();
  const { retryItem } = useOutboxActions();
  const editHref = item.status === 'rejected' ? getOutboxEntity(item).getEditHref(item) : undefined;

  return editHref ? (
    <Button label={t('outbox.editAndResend')} onPress={() => router.navigate(editHref)} />
  ) : (
    <Button label={t('common.retry')} onPress={() => retryItem(item.id)} />
  );
}
