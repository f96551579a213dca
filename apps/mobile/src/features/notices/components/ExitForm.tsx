import type { BookingResponse, NoticeResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CheckboxRow } from '@/components/controls/ToggleRows';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { useAppForm } from '@/components/forms/useAppForm';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueuedPaymentsBanner } from '@/features/payments/components/QueuedPaymentsBanner';
import { useQueuedPayments } from '@/features/payments/hooks/useQueuedPayments';
import { formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { getToday } from '@/utils/dates';
import { sumAmounts, toDecimal, toPaise } from '@/utils/money';

import { confirmExit } from '../confirmExit';
import {
  CHECKLIST_ITEMS,
  exitSchema,
  getAppliedProration,
  getInitialExitValues,
  getRentWaiver,
  listDeductions,
  REFUND_MODES,
  type ExitFormValues,
} from '../exitForm';
import { useCompleteExitMutation, useSettlementQuery } from '../hooks/noticeQueries';
import { DeductionsSection } from './DeductionsSection';
import { ProrationBanner } from './ProrationBanner';
import { SettlementSection } from './SettlementSection';

const AS_EDIT = { shouldDirty: true };

export function ExitForm({
  notice,
  booking,
}: {
  notice: NoticeResponse;
  booking: BookingResponse;
}) {
  const { t } = useTranslation();
  const queuedCount = useQueuedPayments(booking.id).length;
  const exitMutation = useCompleteExitMutation(notice.id);
  // The settlement can be refetched while the confirmation is open.
  const confirmedRefundRef = useRef('');
  const form = useAppForm({
    schema: exitSchema,
    defaultValues: getInitialExitValues(notice),
    saveValues: (values) =>
      exitMutation.mutateAsync({
        checklist: values.checklist,
        deductionItems: listDeductions(values),
        exitedOn: values.exitedOn,
        expectedRefund: confirmedRefundRef.current,
        refundMode: values.refundMode,
        rentWaiver: getRentWaiver(values),
      }),
    onSaved: () => {
      showSuccessToast(t('exits.completed', { name: notice.tenantName }));
      router.dismissTo(`/notices/${notice.id}`);
    },
  });
  const values = useWatch({ control: form.control }) as ExitFormValues;
  const deductions = listDeductions(values);
  const settlementQuery = useSettlementQuery(notice.id, {
    deductions: toDecimal(sumAmounts(deductions.map(({ amount }) => amount))),
    exitedOn: values.exitedOn,
    rentWaiver: getRentWaiver(values),
  });
  const settlement = settlementQuery.isPlaceholderData ? undefined : settlementQuery.data;

  async function confirmAndSubmit() {
    if (settlement && (await confirmExit(notice, values, settlement))) {
      confirmedRefundRef.current = settlement.refund;
      await form.submitForm();
    }
  }

  function removeDeduction(removedIndex: number) {
    if (removedIndex === values.enteredDeductions.length) {
      form.setValue('proration', null, AS_EDIT);
    } else {
      const remainingItems = values.enteredDeductions.filter((_, index) => index !== removedIndex);
      form.setValue('enteredDeductions', remainingItems, AS_EDIT);
    }
  }

  return (
    <FormScreen
      form={{ ...form, submitForm: confirmAndSubmit }}
      title={t('exits.complete')}
      subtitle={formatTenantAndBed(notice)}
      submitLabel={t('exits.complete')}
      isSubmitDisabled={!settlement || queuedCount > 0}
    >
      <QueuedPaymentsBanner count={queuedCount} />
      <DateField form={form} name="exitedOn" label={t('exits.exitedOn')} maximumDate={getToday()} />
      <ProrationBanner
        booking={booking}
        settlement={settlementQuery.data}
        appliedProration={getAppliedProration(values)}
        onChange={(proration) => form.setValue('proration', proration, AS_EDIT)}
      />
      <Section title={t('exits.checklist')}>
        <RowGroup>
          {CHECKLIST_ITEMS.map((item) => (
            <CheckboxRow
              key={item}
              title={t(`exits.checklistItems.${item}`)}
              value={values.checklist[item]}
              onChange={(isDone) => form.setValue(`checklist.${item}`, isDone, AS_EDIT)}
            />
          ))}
        </RowGroup>
      </Section>
      <DeductionsSection
        items={deductions}
        onAdd={(item) =>
          form.setValue('enteredDeductions', [...values.enteredDeductions, item], AS_EDIT)
        }
        onRemove={removeDeduction}
      />
      <SettlementSection title={t('exits.settlement')} query={settlementQuery} />
      {toPaise(settlementQuery.data?.refund ?? '0') > 0 && (
        <SegmentedField
          form={form}
          name="refundMode"
          label={t('exits.refundMode')}
          options={REFUND_MODES.map((value) => ({ value, label: t(`payments.modes.${value}`) }))}
        />
      )}
    </FormScreen>
  );
}
