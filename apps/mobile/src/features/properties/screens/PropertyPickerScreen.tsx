import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/lists/ListRow';
import { QueryView } from '@/components/states/QueryView';
import { useSignOut } from '@/features/auth/hooks/authActions';
import { ALL_PROPERTIES } from '@/session/preferencesStore';
import { useScope, useSelectProperty } from '@/session/scope';
import { useSession } from '@/session/stores';
import { goBack } from '@/utils/navigation';
import { joinDetails } from '@/utils/text';

import { PortfolioCard } from '../components/PortfolioCard';
import { PropertyRow } from '../components/PropertyRow';
import { usePropertiesQuery } from '../hooks/propertyQueries';

/** With `isInitial`, it stands in for the tabs until a property is selected. */
export function PropertyPickerScreen({ isInitial = false }: { isInitial?: boolean }) {
  const { t } = useTranslation();
  const { properties, propertyId, canSelectAllProperties } = useScope();
  const propertiesQuery = usePropertiesQuery();
  const selectProperty = useSelectProperty();
  const { user } = useSession();
  const signOut = useSignOut();
  const bedCount = properties.reduce((total, property) => total + property.bedCount, 0);

  function openSelection(selection: string) {
    selectProperty(selection);
    if (!isInitial) {
      goBack();
    }
  }

  return (
    <ScreenLayout
      title={t('properties.pickerTitle')}
      subtitle={joinDetails(
        t('properties.propertyCount', { count: properties.length }),
        t('common.bedCount', { count: bedCount }),
      )}
      hasBackButton={!isInitial}
    >
      <QueryView query={propertiesQuery} errorTitle={t('properties.loadFailed')}>
        {() => (
          <>
            {canSelectAllProperties && (
              <PortfolioCard
                properties={properties}
                onPress={() => openSelection(ALL_PROPERTIES)}
              />
            )}
            <RowGroup>
              {properties.map((property) => (
                <PropertyRow
                  key={property.id}
                  property={property}
                  isSelected={property.id === propertyId}
                  onPress={() => openSelection(property.id)}
                />
              ))}
            </RowGroup>
            <Button
              label={t('properties.add')}
              icon="add"
              variant="outline"
              onPress={() => router.navigate('/properties/new')}
            />
            {isInitial && (
              <RowGroup>
                <ListRow
                  title={t('properties.switchAccount')}
                  subtitle={t('properties.signedInAs', { email: user.email })}
                  leading={<IconTile icon="log-out-outline" tone="neutral" />}
                  onPress={signOut}
                />
              </RowGroup>
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
