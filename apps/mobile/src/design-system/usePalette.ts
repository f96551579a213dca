import { useTheme } from '@rneui/themed';

import type { Palette } from './colors';

export function usePalette(): Palette {
  return useTheme().theme.palette;
}
