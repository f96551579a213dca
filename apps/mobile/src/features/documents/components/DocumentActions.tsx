import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showErrorToast } from '@/components/overlays/toastStore';
import { useServices } from '@/services/ServicesContext';

import { renderDocumentHtml, type PrintableDocument } from '../documentHtml';

export function DocumentActions({ document }: { document: PrintableDocument }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showFailure = () => showErrorToast(t('documents.failed'));
  const printMutation = useMutation({
    mutationFn: () => sharing.printHtml(renderDocumentHtml(document)),
    onError: showFailure,
  });
  const shareMutation = useMutation({
    mutationFn: () =>
      sharing.sharePdf({ fileName: document.fileName, html: renderDocumentHtml(document) }),
    onError: showFailure,
  });

  return (
    <EqualColumns>
      <Button
        label={t('documents.print')}
        icon="print-outline"
        variant="outline"
        isLoading={printMutation.isPending}
        onPress={printMutation.mutate}
      />
      <Button
        label={t('documents.sharePdf')}
        icon="share-social-outline"
        isLoading={shareMutation.isPending}
        onPress={shareMutation.mutate}
      />
    </EqualColumns>
  );
}
