import type { NotificationSwitch, Permission } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/controls/ToggleRows';
import { RowGroup } from '@/components/layout/Card';
import { useScope } from '@/session/scope';

import { useSwitchMutation } from '../hooks/settingsQueries';

const SWITCHES: { name: NotificationSwitch; permission: Permission }[] = [
  { name: 'visits', permission: 'manage_visits' },
  { name: 'bookings', permission: 'manage_bookings' },
  { name: 'notices', permission: 'manage_notices' },
  { name: 'tasks', permission: 'do_own_work' },
  { name: 'tickets', permission: 'do_own_work' },
  { name: 'comments', permission: 'do_own_work' },
  { name: 'email', permission: 'manage_bookings' },
];

interface NotificationSwitchesProps {
  values: Partial<Record<NotificationSwitch, boolean>>;
}

/** A switch applies to every property, so it shows if the user's role in any of them needs it. */
export function NotificationSwitches({ values }: NotificationSwitchesProps) {
  const permissions = useScope().properties.flatMap((property) => property.permissions);

  return (
    <RowGroup>
      {SWITCHES.filter(({ permission }) => permissions.includes(permission)).map(({ name }) => (
        <NotificationSwitchRow key={name} name={name} isOn={values[name] ?? true} />
      ))}
    </RowGroup>
  );
}

function NotificationSwitchRow({ name, isOn }: { name: NotificationSwitch; isOn: boolean }) {
  const { t } = useTranslation();
  const mutation = useSwitchMutation(name);

  return (
    <SwitchRow
      title={t(`settings.switches.${name}.title`)}
      subtitle={t(`settings.switches.${name}.hint`)}
      value={mutation.isPending ? mutation.variables : isOn}
      onChange={(value) => mutation.mutate(value)}
    />
  );
}
