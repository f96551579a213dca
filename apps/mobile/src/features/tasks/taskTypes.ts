import type { TaskModule } from '@roostdesk/contracts';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';

export const MODULE_ICONS: Record<TaskModule, IconName> = {
  housekeeping: 'sparkles-outline',
  maintenance: 'construct-outline',
};

/** The server stores `value`, so that each member reads a common type in their own language. */
const COMMON_TYPES = {
  housekeeping: [
    { key: 'cleaning', value: 'Cleaning', icon: 'sparkles-outline' },
    { key: 'bathroom', value: 'Bathroom', icon: 'water-outline' },
    { key: 'linenChange', value: 'Linen change', icon: 'shirt-outline' },
    { key: 'garbage', value: 'Garbage', icon: 'trash-outline' },
    { key: 'deepCleaning', value: 'Deep cleaning', icon: 'brush-outline' },
  ],
  maintenance: [
    { key: 'liftCheck', value: 'Lift check', icon: 'swap-vertical-outline' },
    { key: 'generatorCheck', value: 'Generator check', icon: 'flash-outline' },
    { key: 'waterTankCleaning', value: 'Water tank cleaning', icon: 'water-outline' },
    { key: 'acService', value: 'AC service', icon: 'snow-outline' },
    { key: 'pestControl', value: 'Pest control', icon: 'bug-outline' },
  ],
} as const;
const ALL_COMMON_TYPES = [...COMMON_TYPES.housekeeping, ...COMMON_TYPES.maintenance];

export function getCommonTypeLabels(module: TaskModule): string[] {
  return COMMON_TYPES[module].map(({ value }) => formatTaskType(value));
}

export function formatTaskType(type: string): string {
  const commonType = ALL_COMMON_TYPES.find(({ value }) => value === type);
  return commonType ? t(`tasks.types.${commonType.key}`) : type;
}

/** The inverse of `formatTaskType`, ignoring letter case. */
export function parseTaskType(text: string): string {
  const commonType = ALL_COMMON_TYPES.find(
    ({ value }) => formatTaskType(value).toLowerCase() === text.toLowerCase(),
  );
  return commonType?.value ?? text;
}

export function getTaskTypeIcon({ module, type }: { module: TaskModule; type: string }): IconName {
  return ALL_COMMON_TYPES.find(({ value }) => value === type)?.icon ?? MODULE_ICONS[module];
}
