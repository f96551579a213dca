import { Divider as BaseDivider } from '@rneui/themed';

import { usePalette } from '@/design-system';

export function Divider() {
  return <BaseDivider width={1} color={usePalette().border} />;
}
