import type { BedResponse, BookingResponse, RoomResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';

import { useAppForm, type FormSubmission } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import type { TenantKind } from '@/features/existingTenants/components/TenantKindControl';
import { existingTenantSchema } from '@/features/existingTenants/existingTenantSchemas';
import { useAddExistingTenantMutation } from '@/features/existingTenants/hooks/existingTenantQueries';
import { withBillingPrompt } from '@/features/existingTenants/withBillingPrompt';
import { getToday } from '@/utils/dates';
import { toAmountInput, toDecimal, toPaise } from '@/utils/money';

import { bookingSchema, calculateFirstRent, type BookingFormInput } from '../bookingSchema';
import { useCreateBookingMutation } from './bookingQueries';

const SHARED_FIELD_NAMES = ['tenantName', 'tenantPhone', 'bedId', 'rent'] as const;

export type BookingPrefill = Partial<
  Pick<BookingFormInput, 'bedId' | 'tenantName' | 'tenantPhone'>
>;

function openSavedBooking({ id }: BookingResponse, message: string): void {
  showSuccessToast(message);
  router.replace(`/bookings/${id}`);
}

/** The forms for a new tenant and for one who is already staying. Each keeps its input while hidden. */
export function useNewBookingForms(prefill: BookingPrefill, rooms: RoomResponse[]) {
  const { bedId = '', tenantName = '', tenantPhone = '' } = prefill;
  const createMutation = useCreateBookingMutation();
  const addExistingMutation = useAddExistingTenantMutation();
  const [tenantKind, setTenantKind] = useState<TenantKind>('new');
  const [listedRent, setListedRent] = useState(() => {
    const bed = rooms.flatMap((room) => room.beds).find(({ id }) => id === bedId);
    return bed ? toAmountInput(bed.monthlyRent) : '';
  });
  const sharedValues = { bedId, tenantName, tenantPhone, rent: listedRent };

  const newForm = useAppForm({
    schema: bookingSchema,
    defaultValues: {
      ...sharedValues,
      checkInDate: getToday(),
      advance: listedRent,
      firstRent: 'full',
    },
    saveValues: (values) => {
      const { firstRent, ...booking } = values;
      const firstRentAmount = toDecimal(calculateFirstRent(toPaise(values.rent), values));
      return createMutation.mutateAsync({ ...booking, firstRentAmount });
    },
    onSaved: (booking) => openSavedBooking(booking, t('bookings.saved')),
  });
  const existingForm = useAppForm({
    schema: existingTenantSchema,
    defaultValues: {
      ...sharedValues,
      checkInDate: '',
      advanceHeld: '',
      outstandingAmount: '',
      firstBillingPeriod: '',
    },
    saveValues: (values) => addExistingMutation.mutateAsync(values),
    onSaved: (booking) => openSavedBooking(booking, t('existingTenants.saved')),
  });

  function changeTenantKind(kind: TenantKind) {
    if (kind === tenantKind) {
      return;
    }
    for (const name of SHARED_FIELD_NAMES) {
      if (kind === 'new') {
        newForm.setValue(name, existingForm.getValues(name), { shouldDirty: true });
      } else {
        existingForm.setValue(name, newForm.getValues(name), { shouldDirty: true });
      }
    }
    newForm.clearErrors();
    existingForm.clearErrors();
    setTenantKind(kind);
  }

  /** Fills each amount that is blank or still holds the previous bed's rent. */
  function applyListedRent(bed: BedResponse) {
    const rent = toAmountInput(bed.monthlyRent);
    const isReplaceable = (text: string) => text === '' || text === listedRent;
    for (const name of ['rent', 'advance'] as const) {
      if (isReplaceable(newForm.getValues(name))) {
        newForm.setValue(name, rent, { shouldValidate: true });
      }
    }
    if (isReplaceable(existingForm.getValues('rent'))) {
      existingForm.setValue('rent', rent, { shouldValidate: true });
    }
    setListedRent(rent);
  }

  const [visibleForm, hiddenForm] =
    tenantKind === 'new' ? [newForm, existingForm] : [withBillingPrompt(existingForm), newForm];
  const { isDirty, confirmDiscard } = visibleForm.isDirty ? visibleForm : hiddenForm;
  const submission: FormSubmission = { ...visibleForm, isDirty, confirmDiscard };

  return { tenantKind, changeTenantKind, newForm, existingForm, submission, applyListedRent };
}
