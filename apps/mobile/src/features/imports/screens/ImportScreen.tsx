import type { PropertyResponse, TenantImportResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';

import { ImportForm } from '../components/ImportForm';
import { ImportReview } from '../components/ImportReview';
import type { ImportInput } from '../importSchema';

type ImportStep =
  | { name: 'form'; initialValues: Partial<ImportInput> }
  | { name: 'review'; input: ImportInput; preview: TenantImportResponse };

export function ImportScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('imports.title')} permission="import_tenants">
      {(property) => <ImportSteps property={property} />}
    </PropertyPrompt>
  );
}

function ImportSteps({ property }: { property: PropertyResponse }) {
  const [step, setStep] = useState<ImportStep>({ name: 'form', initialValues: {} });

  return step.name === 'form' ? (
    <ImportForm
      property={property}
      initialValues={step.initialValues}
      onPreview={(preview, input) => setStep({ name: 'review', input, preview })}
    />
  ) : (
    <ImportReview
      property={property}
      input={step.input}
      preview={step.preview}
      onEdit={(initialValues) => setStep({ name: 'form', initialValues })}
    />
  );
}
