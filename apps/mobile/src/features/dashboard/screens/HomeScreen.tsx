import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreenLayout } from '@/features/shell/components/TabScreenLayout';
import { useScope } from '@/session/scope';
import { useSession } from '@/session/stores';
import { getCurrentHour } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

import { ManagerDashboard } from '../components/ManagerDashboard';
import { StaffDashboard } from '../components/StaffDashboard';

function getDayPeriod(): 'morning' | 'afternoon' | 'evening' {
  const hour = getCurrentHour();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 17 ? 'afternoon' : 'evening';
}

export function HomeScreen() {
  const { t } = useTranslation();
  const { hasPermission } = useScope();
  const name = getFirstName(useSession().user.name ?? '');
  // The screen stays mounted all day, so the period is read again on each return to the app.
  const dayPeriod = useSyncExternalStore(focusManager.subscribe, getDayPeriod);

  return (
    <TabScreenLayout title={t(`dashboard.greeting.${dayPeriod}`, { name })}>
      {hasPermission('manage_bookings') ? <ManagerDashboard /> : <StaffDashboard />}
    </TabScreenLayout>
  );
}
