import type { PropertyResponse, TenantImportResponse } from '@roostdesk/contracts';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StateMessage } from '@/components/states/StateMessage';
import { formatMonth } from '@/utils/dateFormat';
import { openTab } from '@/utils/navigation';
import { joinDetails } from '@/utils/text';

import { useImportMutation } from '../hooks/importRequests';
import type { ImportInput } from '../importSchema';
import { ImportErrors } from './ImportErrors';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';

interface ImportReviewProps {
  property: PropertyResponse;
  input: ImportInput;
  preview: TenantImportResponse;
  /** Returns to the form, filled with `values`. */
  onEdit(values: Partial<ImportInput>): void;
}

/** The steps after the dry run: errors or preview, then progress, then the result. */
export function ImportReview({ property, input, preview, onEdit }: ImportReviewProps) {
  const { t } = useTranslation();
  const { importMutation, uploadedFraction } = useImportMutation(property.id);
  const { firstBillingPeriod } = input;
  // The import can still report errors, when a bed was booked after the dry run.
  const report = importMutation.data ?? preview;
  const hasErrors = report.errorCount > 0;
  const hasNewRecords = report.createdBookingCount + report.createdBedCount > 0;
  const isAwaitingConfirmation = hasNewRecords && (importMutation.isIdle || importMutation.isError);
  usePreventRemove(hasErrors || isAwaitingConfirmation, () => onEdit(input));

  function renderStep(content: ReactNode, footer?: ReactNode) {
    const subtitle = joinDetails(property.name, input.file.name);
    return (
      <ScreenLayout title={t('imports.title')} subtitle={subtitle} footer={footer}>
        <ScrollContent key={importMutation.status}>{content}</ScrollContent>
      </ScreenLayout>
    );
  }

  if (importMutation.isPending) {
    return renderStep(<ImportProgress uploadedFraction={uploadedFraction} />);
  }
  if (hasErrors) {
    return renderStep(
      <ImportErrors report={report} />,
      <Button
        label={t('imports.chooseCorrectedFile')}
        onPress={() => onEdit({ firstBillingPeriod })}
      />,
    );
  }
  if (isAwaitingConfirmation) {
    const confirmLabel =
      report.createdBookingCount > 0
        ? t('imports.confirm', { count: report.createdBookingCount })
        : t('imports.confirmBeds', { count: report.createdBedCount });
    return renderStep(
      <ImportPreview report={report} firstBillingPeriod={firstBillingPeriod} />,
      <>
        {importMutation.isError && (
          <Banner tone="danger" message={getErrorMessage(importMutation.error)} />
        )}
        <Button label={confirmLabel} onPress={() => importMutation.mutate(input)} />
      </>,
    );
  }
  return renderStep(
    hasNewRecords ? (
      <>
        <StateMessage
          isCompact
          icon="checkmark"
          tone="success"
          title={t('imports.doneTitle')}
          message={t('imports.doneMessage', { month: formatMonth(firstBillingPeriod) })}
        />
        <ImportSummary report={report} firstBillingPeriod={firstBillingPeriod} />
      </>
    ) : (
      <StateMessage
        icon="checkmark-done"
        title={t('imports.nothingNewTitle')}
        message={t('imports.nothingNewMessage')}
      />
    ),
    <Button label={t('imports.viewTenants')} onPress={() => openTab('/tenants')} />,
  );
}
