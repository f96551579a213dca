import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';

export type TenantKind = 'new' | 'existing';

interface TenantKindControlProps {
  value: TenantKind;
  onChange(kind: TenantKind): void;
}

export function TenantKindControl(props: TenantKindControlProps) {
  const { t } = useTranslation();

  return (
    <SegmentedControl
      options={[
        { value: 'new', label: t('existingTenants.newTenant') },
        { value: 'existing', label: t('existingTenants.alreadyStaying') },
      ]}
      {...props}
    />
  );
}
