import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { NavigationRow } from '@/components/lists/NavigationRow';
import { ProfileCard } from '@/features/auth/components/ProfileCard';
import { UnsentChangesRow } from '@/features/outbox/components/UnsentChangesRow';
import { useScope } from '@/session/scope';

import { TabScreenLayout } from '../components/TabScreenLayout';

export function MoreScreen() {
  const { t } = useTranslation();
  const { hasPermission } = useScope();

  return (
    <TabScreenLayout title={t('shell.tabs.more')}>
      <ScrollContent>
        <ProfileCard />
        {hasPermission('manage_bookings') && <BusinessSection />}
        <Section title={t('shell.deviceSection')}>
          <RowGroup>
            <UnsentChangesRow />
            <NavigationRow
              icon="settings-outline"
              title={t('settings.title')}
              subtitle={t('settings.hint')}
              href="/more/settings"
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </TabScreenLayout>
  );
}

function BusinessSection() {
  const { t } = useTranslation();
  const { properties, hasPermission } = useScope();

  return (
    <Section title={t('shell.businessSection')}>
      <RowGroup>
        {hasPermission('view_reports') && (
          <NavigationRow
            icon="bar-chart-outline"
            title={t('reports.title')}
            subtitle={t('reports.hint')}
            href="/more/reports"
          />
        )}
        {hasPermission('manage_payments') && (
          <NavigationRow
            icon="receipt-outline"
            title={t('expenses.title')}
            subtitle={t('expenses.hint')}
            href="/more/expenses"
          />
        )}
        <NavigationRow
          icon="business-outline"
          title={t('shell.properties')}
          subtitle={t('properties.propertyCount', { count: properties.length })}
          href="/properties"
        />
        {hasPermission('manage_team') && (
          <NavigationRow
            icon="people-outline"
            title={t('team.title')}
            subtitle={t('team.hint')}
            href="/more/team"
          />
        )}
        {hasPermission('import_tenants') && (
          <NavigationRow
            icon="cloud-upload-outline"
            title={t('imports.title')}
            subtitle={t('imports.entryHint')}
            href="/imports/new"
          />
        )}
        {hasPermission('edit_property') && (
          <NavigationRow
            icon="create-outline"
            title={t('properties.editTitle')}
            subtitle={t('properties.editHint')}
            href="/properties/edit"
          />
        )}
      </RowGroup>
    </Section>
  );
}
