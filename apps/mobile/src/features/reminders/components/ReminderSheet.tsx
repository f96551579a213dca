import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Banner } from '@/components/display/Banner';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { Sheet, type SheetProps } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryView';
import { useIsDataStale } from '@/components/states/StaleDataBanner';
import { NothingDueState } from '@/features/payments/components/NothingDueState';
import { usePayableDuesQuery } from '@/features/payments/hooks/usePayableDuesQuery';
import type { PayableDue } from '@/features/payments/paymentAllocation';
import { formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';
import { formatDateTime, formatRecentTime } from '@/utils/dateFormat';

import { useReminderForm, type Recipient } from '../hooks/useReminderForm';
import { buildReminderMessage, REMINDER_TONES, type ReminderTone } from '../reminderMessage';
import { UnsentPaymentWarnings } from './UnsentPaymentWarnings';

interface ReminderSheetProps {
  recipient: Recipient;
  title?: string;
  /** Runs once the message is handed to another app. The default is `onClose`. */
  onOpened?(): void;
  onSkip?(): void;
  onClose(): void;
}

export function ReminderSheet({ recipient, title, onOpened, onSkip, onClose }: ReminderSheetProps) {
  const { t } = useTranslation();
  const duesQuery = usePayableDuesQuery(recipient);
  const isDataStale = useIsDataStale(duesQuery);
  const payableDues = duesQuery.data ?? [];
  const sheetProps = {
    title: title ?? t('reminders.title'),
    subtitle: formatTenantAndBed(recipient),
    headerAction: onSkip && <LinkButton label={t('reminders.skip')} onPress={onSkip} />,
    onClose,
  };

  if (payableDues.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <UnsentPaymentWarnings bookingId={recipient.bookingId} />
        <QueryContent query={duesQuery} errorTitle={t('payments.loadFailed')} isInline>
          {() => <NothingDueState tenantName={recipient.tenantName} />}
        </QueryContent>
      </Sheet>
    );
  }
  return (
    <ReminderFormSheet
      {...sheetProps}
      recipient={recipient}
      payableDues={payableDues}
      onOpened={onOpened ?? onClose}
    >
      {isDataStale && (
        <Banner
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('states.refreshFailed', { time: formatRecentTime(duesQuery.dataUpdatedAt) })}
        />
      )}
      <UnsentPaymentWarnings bookingId={recipient.bookingId} />
    </ReminderFormSheet>
  );
}

interface ReminderFormSheetProps extends SheetProps {
  recipient: Recipient;
  payableDues: PayableDue[];
  onOpened(): void;
}

function ReminderFormSheet(props: ReminderFormSheetProps) {
  const { recipient, payableDues, onOpened, children, ...sheetProps } = props;
  const { tenantName, propertyId, propertyName, reminderOpenedAt } = recipient;
  const { t } = useTranslation();
  const [tone, setTone] = useState<ReminderTone>('friendly');
  const property = { name: propertyName, upiId: useScope().getProperty(propertyId)?.upiId ?? null };
  const suggestedMessage = buildReminderMessage({ tenantName, property, payableDues, tone });
  const { form, isEditOutdated, resetMessage } = useReminderForm({
    recipient,
    suggestedMessage,
    onOpened,
  });

  async function changeTone(nextTone: ReminderTone) {
    if (await form.confirmDiscard()) {
      resetMessage();
      setTone(nextTone);
    }
  }

  return (
    <FormSheet {...sheetProps} form={form} worksOffline submitLabel={t('reminders.openWhatsApp')}>
      {children}
      {isEditOutdated && (
        <Banner
          tone="warning"
          message={t('reminders.duesChanged')}
          action={{ label: t('reminders.rewrite'), onPress: resetMessage }}
        />
      )}
      <SegmentedControl
        options={REMINDER_TONES.map((value) => ({ value, label: t(`reminders.tones.${value}`) }))}
        value={tone}
        onChange={changeTone}
      />
      <TextField
        form={form}
        name="message"
        label={t('reminders.message')}
        hint={
          reminderOpenedAt
            ? t('reminders.lastOpened', { time: formatDateTime(reminderOpenedAt) })
            : undefined
        }
        multiline
        isTall
      />
    </FormSheet>
  );
}
