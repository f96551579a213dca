import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Column } from '@/components/layout/Flex';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { VirtualList } from '@/components/lists/VirtualList';
import { StaleDataBanner, useIsDataStale } from '@/components/states/StaleDataBanner';
import { useRefreshControl } from '@/components/states/useRefreshControl';
import { spacing } from '@/design-system';
import { SwitchAccountCard } from '@/features/auth/components/SwitchAccountCard';
import { ALL_PROPERTIES } from '@/session/preferencesStore';
import { useScope, useSelectProperty } from '@/session/scope';
import { goBack } from '@/utils/navigation';
import { joinDetails } from '@/utils/text';

import { PortfolioCard } from '../components/PortfolioCard';
import { PropertyRow } from '../components/PropertyRow';
import { usePropertiesQuery } from '../hooks/propertyQueries';

/** With `isInitial`, it replaces the tabs until a property is selected. */
export function PropertyPickerScreen({ isInitial = false }: { isInitial?: boolean }) {
  const { t } = useTranslation();
  const { properties, propertyId, isAllProperties, canSelectAllProperties, hasPermission } =
    useScope();
  const propertiesQuery = usePropertiesQuery();
  const selectProperty = useSelectProperty();
  const refreshControl = useRefreshControl();
  const isDataStale = useIsDataStale(propertiesQuery);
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
      <VirtualList
        items={properties}
        getKey={({ id }) => id}
        renderItem={(property) => (
          <PropertyRow
            property={property}
            isSelected={property.id === propertyId}
            onPress={() => openSelection(property.id)}
          />
        )}
        ListHeaderComponent={
          <Column style={{ paddingBottom: canSelectAllProperties || isDataStale ? spacing.md : 0 }}>
            <StaleDataBanner query={propertiesQuery} />
            {canSelectAllProperties && (
              <PortfolioCard
                properties={properties.filter(({ id }) => hasPermission('view_reports', id))}
                isSelected={isAllProperties}
                onPress={() => openSelection(ALL_PROPERTIES)}
              />
            )}
          </Column>
        }
        ListFooterComponent={
          <Column>
            <Button
              label={t('properties.add')}
              icon="add"
              variant="outline"
              onPress={() => router.navigate('/properties/new')}
            />
            {isInitial && <SwitchAccountCard />}
          </Column>
        }
        refreshControl={refreshControl}
      />
    </ScreenLayout>
  );
}
