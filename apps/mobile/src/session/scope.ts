import type { Permission, PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { createRequiredContext } from '@/utils/createRequiredContext';

import { ALL_PROPERTIES } from './preferencesStore';
import { usePreferencesStore, useSession } from './stores';

/** The property that the app is showing, and what the server lets the user do there. */
interface Scope {
  /** Today in India. It is part of the scope so that every screen renders again at midnight. */
  today: string;
  /** Every property that the user belongs to. */
  properties: PropertyResponse[];
  /** Undefined under "All properties" and before a selection. */
  property: PropertyResponse | undefined;
  propertyId: string | undefined;
  isAllProperties: boolean;
  canSelectAllProperties: boolean;
  hasSelection: boolean;
  getProperty(propertyId: string): PropertyResponse | undefined;
  /** The selected properties in which the user holds `permission`. */
  getPermittedProperties(permission: Permission): PropertyResponse[];
  /** Checks `propertyId` if given, otherwise any selected property. */
  hasPermission(permission: Permission, propertyId?: string): boolean;
}

export function createScope(
  properties: PropertyResponse[],
  selection: string | undefined,
  today: string,
): Scope {
  const getProperty = (propertyId: string | undefined) =>
    properties.find(({ id }) => id === propertyId);
  const property = getProperty(selection);
  const canSelectAllProperties = properties.some(({ permissions }) =>
    permissions.includes('view_portfolio'),
  );
  const isAllProperties = selection === ALL_PROPERTIES && canSelectAllProperties;
  const selectedProperties = properties.filter(({ id }) => isAllProperties || id === selection);
  const getPermittedProperties = (permission: Permission) =>
    selectedProperties.filter(({ permissions }) => permissions.includes(permission));

  return {
    today,
    properties,
    property,
    propertyId: property?.id,
    isAllProperties,
    canSelectAllProperties,
    hasSelection: selectedProperties.length > 0,
    getProperty,
    getPermittedProperties,
    hasPermission: (permission, propertyId) =>
      propertyId
        ? (getProperty(propertyId)?.permissions.includes(permission) ?? false)
        : getPermittedProperties(permission).length > 0,
  };
}

export const [ScopeContext, useScope] = createRequiredContext<Scope>('ScopeContext');

export function useScopeName(): string {
  const { t } = useTranslation();
  return useScope().property?.name ?? t('common.allProperties');
}

/** Returns a function that selects a property id or `ALL_PROPERTIES`. */
export function useSelectProperty(): (selection: string) => void {
  const { user } = useSession();
  const selectProperty = usePreferencesStore((state) => state.selectProperty);
  return (selection) => selectProperty(user.id, selection);
}
