import type { AssetCondition } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import type { Tone } from '@/design-system';

const CONDITION_TONES: Record<AssetCondition, Tone> = {
  good: 'success',
  fair: 'neutral',
  poor: 'warning',
  out_of_service: 'danger',
};

export function AssetConditionBadge({ condition }: { condition: AssetCondition }) {
  const { t } = useTranslation();
  return <Badge tone={CONDITION_TONES[condition]} label={t(`assets.conditions.${condition}`)} />;
}
