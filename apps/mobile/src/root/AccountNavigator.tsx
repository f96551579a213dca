import { Stack } from 'expo-router';

import { useLiveUpdates } from '@/api/useLiveUpdates';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { renderWithErrorBoundary } from '@/components/states/ScreenErrorBoundary';
import { PushBanner } from '@/features/notifications/components/PushBanner';

import { usePrefetches } from './usePrefetches';

/** The screens of a signed-in user, and the subscriptions that keep their data current. */
export function AccountNavigator() {
  useLiveUpdates();
  usePrefetches();

  return (
    <OverlayHost>
      <Stack screenOptions={{ headerShown: false }} screenLayout={renderWithErrorBoundary} />
      <PushBanner />
    </OverlayHost>
  );
}
