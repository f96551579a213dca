import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';

import { NewBookingForm } from '../components/NewBookingForm';

export function NewBookingScreen() {
  const { t } = useTranslation();
  const { bedId } = useLocalSearchParams<{ bedId?: string }>();

  return (
    <PropertyPrompt title={t('bookings.newBooking')} permission="manage_bookings">
      {(property) => <NewBookingForm property={property} initialValues={{ bedId }} />}
    </PropertyPrompt>
  );
}
