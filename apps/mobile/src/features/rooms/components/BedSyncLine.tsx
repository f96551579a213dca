import type { SyncState } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import type { IconName } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { Row } from '@/components/layout/Flex';
import type { Tone } from '@/design-system';

const SYNC_STATE_STYLES: Record<SyncState, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { tone: 'success', icon: 'cloud-done-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
};

export function BedSyncLine({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation();

  return (
    <Row>
      <Text color="secondaryText" fill>
        {t('sync.marketplace')}
      </Text>
      <Badge {...SYNC_STATE_STYLES[syncState]} label={t(`sync.states.${syncState}`)} />
    </Row>
  );
}
