import type { Permission } from '@roostdesk/contracts';
import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';

import { useScope } from '@/session/scope';

/** Guards a route, deep links included: without `permission`, `Screen` never mounts. */
export function withPermission(permission: Permission, Screen: ComponentType): ComponentType {
  return function GuardedScreen() {
    const { hasPermission, propertyId } = useScope();
    // The key resets a screen's filters and sheets when the selected property changes.
    return hasPermission(permission) ? <Screen key={propertyId} /> : <Redirect href="/" />;
  };
}
