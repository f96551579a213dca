import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryGate } from '@/components/states/QueryGate';
import { NewBookingForm } from '@/features/bookings/components/NewBookingForm';
import { useScope } from '@/session/scope';

import { useVisitQuery } from '../hooks/visitQueries';

/** The booking form, prefilled from a visit, so that no name or phone number is in the route. */
export function VisitBookingScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { getProperty } = useScope();
  const visitQuery = useVisitQuery(id);

  return (
    <QueryGate
      query={visitQuery}
      title={t('bookings.newBooking')}
      errorTitle={t('visits.detailLoadFailed')}
    >
      {({ propertyId, visitorName, visitorPhone }) => {
        const property = getProperty(propertyId);
        return property ? (
          <NewBookingForm
            property={property}
            initialValues={{ tenantName: visitorName, tenantPhone: visitorPhone }}
          />
        ) : (
          <Redirect href="/" />
        );
      }}
    </QueryGate>
  );
}
