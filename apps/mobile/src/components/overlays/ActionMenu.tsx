import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../controls/IconButton';
import { ActionList, type SheetAction } from './ActionList';
import { Sheet } from './Sheet';

/** A header button that opens a sheet of `actions`. It renders nothing when all are hidden. */
export function ActionMenu({ title, actions }: { title: string; actions: SheetAction[] }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = () => setIsOpen(false);

  if (actions.every((action) => action.isHidden)) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={closeMenu}>
          <ActionList actions={actions} onClose={closeMenu} />
        </Sheet>
      )}
    </>
  );
}
