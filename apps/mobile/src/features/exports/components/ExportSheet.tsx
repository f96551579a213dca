import { exportDues, exportPayments, exportTenants } from '@roostdesk/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { shareWorkbook } from '@/api/files';
import { FormFooter } from '@/components/forms/FormFooter';
import { SegmentedField } from '@/components/forms/SegmentedField';
import { SelectField } from '@/components/forms/SelectField';
import { useAppForm } from '@/components/forms/useAppForm';
import { Sheet } from '@/components/overlays/Sheet';
import { useServices } from '@/services/ServicesContext';
import { useScope, useScopeName } from '@/session/scope';
import { getCurrentPeriod } from '@/utils/dates';

import { listExportRanges } from '../exportRanges';

const EXPORT_KINDS = ['payments', 'dues', 'tenants'] as const;
const EXPORT_REQUESTS = { payments: exportPayments, dues: exportDues, tenants: exportTenants };
const exportSchema = z.object({ kind: z.enum(EXPORT_KINDS), range: z.string() });

export function ExportSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { propertyId } = useScope();
  const scopeName = useScopeName();
  const ranges = listExportRanges();
  const form = useAppForm({
    schema: exportSchema,
    defaultValues: { kind: 'payments', range: getCurrentPeriod() },
    saveValues: ({ kind, range }) => {
      const query = { propertyId, ...ranges.find(({ value }) => value === range)?.query };
      return shareWorkbook(sharing, `${kind}-${range}`, (options) =>
        EXPORT_REQUESTS[kind]({ ...options, query }),
      );
    },
    onSaved: onClose,
  });
  const selectedKind = useWatch({ control: form.control, name: 'kind' });

  return (
    <Sheet
      title={t('dataExport.title')}
      subtitle={scopeName}
      onClose={onClose}
      footer={<FormFooter form={form} submitLabel={t('dataExport.share')} />}
    >
      <SegmentedField
        form={form}
        name="kind"
        label={t('dataExport.records')}
        hint={t(`dataExport.kindHints.${selectedKind}`)}
        options={EXPORT_KINDS.map((kind) => ({
          value: kind,
          label: t(`dataExport.kinds.${kind}`),
        }))}
      />
      <SelectField form={form} name="range" label={t('dataExport.period')} options={ranges} />
    </Sheet>
  );
}
