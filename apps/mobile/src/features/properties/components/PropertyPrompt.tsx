import type { Permission, PropertyResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/layout/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { useScope } from '@/session/scope';

import { PropertyRow } from './PropertyRow';

interface PropertyPromptProps {
  title: string;
  permission: Permission;
  children(property: PropertyResponse): ReactNode;
}

/**
 * Wraps a screen that needs one property: the route's `propertyId`, or else the selected one. Under
 * "All properties" it first asks which.
 */
export function PropertyPrompt({ title, permission, children }: PropertyPromptProps) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ propertyId?: string }>();
  const [propertyId, setPropertyId] = useState(params.propertyId);
  const { getProperty, getPermittedProperties, hasPermission } = useScope();
  const candidates = getPermittedProperties(permission);
  const onlyCandidate = candidates.length === 1 ? candidates[0] : undefined;
  // A record's screen stays open after a notification selects another property.
  const property =
    propertyId && hasPermission(permission, propertyId) ? getProperty(propertyId) : onlyCandidate;

  if (property) {
    // The key keeps input for one property from being saved to another after access changes.
    return <Fragment key={property.id}>{children(property)}</Fragment>;
  }
  return (
    <ScreenLayout title={title}>
      <ScrollContent>
        <Section title={t('properties.whichProperty')}>
          <RowGroup>
            {candidates.map((candidate) => (
              <PropertyRow
                key={candidate.id}
                property={candidate}
                onPress={() => setPropertyId(candidate.id)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </ScreenLayout>
  );
}
