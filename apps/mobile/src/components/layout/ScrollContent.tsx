import { ScrollView, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/design-system';

/** A screen's scrolling body, with the standard padding and gap between its children. */
export function ScrollContent(props: ScrollViewProps) {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        flexGrow: 1,
        gap: spacing.md,
        padding: spacing.lg,
        paddingBottom: insets.bottom + spacing.lg,
      }}
      {...props}
    />
  );
}
