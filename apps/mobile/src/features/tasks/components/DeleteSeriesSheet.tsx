import { useTranslation } from 'react-i18next';

import { ActionList } from '@/components/overlays/ActionList';
import { confirmAction } from '@/components/overlays/confirmAction';
import { Sheet } from '@/components/overlays/Sheet';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { goBack } from '@/utils/navigation';

import { useDeleteSeriesMutation, type DeleteScope } from '../hooks/taskMutations';

interface DeleteSeriesSheetProps {
  seriesId: string;
  name: string;
  onClose(): void;
}

export function DeleteSeriesSheet({ seriesId, name, onClose }: DeleteSeriesSheetProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteSeriesMutation(seriesId);

  async function deleteSeries(scope: DeleteScope) {
    const message = t(`tasks.seriesDeleted.${scope}`);
    if (await showOutcomeToast(deleteMutation.mutateAsync(scope), message)) {
      goBack();
    }
  }

  async function confirmWholeSeries() {
    const isConfirmed = await confirmAction({
      title: t('tasks.deleteSeriesTitle'),
      message: t('tasks.deleteSeriesMessage', { name }),
      confirmLabel: t('tasks.deleteSeries'),
    });
    if (isConfirmed) {
      await deleteSeries('all');
    }
  }

  return (
    <Sheet title={t('tasks.deleteSeries')} subtitle={name} onClose={onClose}>
      <ActionList
        onClose={onClose}
        actions={[
          {
            label: t('tasks.deleteScopes.future'),
            hint: t('tasks.deleteScopeHints.future'),
            icon: 'stop-circle-outline',
            onPress: () => deleteSeries('future'),
          },
          {
            label: t('tasks.deleteScopes.all'),
            hint: t('tasks.deleteScopeHints.all'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: confirmWholeSeries,
          },
        ]}
      />
    </Sheet>
  );
}
