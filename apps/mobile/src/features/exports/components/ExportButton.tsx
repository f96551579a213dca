import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';

import { ExportSheet } from './ExportSheet';

/** A header button that exports the records of the selected property, or of all. */
export function ExportButton() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="download-outline"
        label={t('dataExport.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
