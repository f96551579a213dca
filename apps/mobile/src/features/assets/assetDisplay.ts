import type { AssetCategory, AssetCondition } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';

export const ASSET_CATEGORIES = ['lift', 'generator', 'furniture', 'appliance', 'other'] as const;
export const ASSET_CONDITIONS = ['good', 'fair', 'poor', 'out_of_service'] as const;

export const ASSET_ICONS: Record<AssetCategory, IconName> = {
  lift: 'swap-vertical-outline',
  generator: 'flash-outline',
  furniture: 'bed-outline',
  appliance: 'tv-outline',
  other: 'cube-outline',
};

export function getConditionOptions(): { value: AssetCondition; label: string }[] {
  return ASSET_CONDITIONS.map((value) => ({ value, label: t(`assets.conditions.${value}`) }));
}
