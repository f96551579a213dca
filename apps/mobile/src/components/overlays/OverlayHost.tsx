import { usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { dismissConfirmation } from './confirmAction';
import { useOverlayStore } from './Portal';
import { Toast } from './Toast';

/** Shows sheets and the toast above `children`. Screen readers reach only the top layer. */
export function OverlayHost({ children }: PropsWithChildren) {
  const overlays = Array.from(useOverlayStore((state) => state.overlays));
  const pathname = usePathname();
  // A link can open another screen, where the confirmation would seem to be about another record.
  useEffect(() => dismissConfirmation, [pathname]);

  return (
    <>
      <View style={{ flex: 1 }} collapsable={false} aria-hidden={overlays.length > 0}>
        {children}
      </View>
      {overlays.map(([id, overlay], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < overlays.length - 1}
        >
          {overlay}
        </View>
      ))}
      <Toast />
    </>
  );
}
