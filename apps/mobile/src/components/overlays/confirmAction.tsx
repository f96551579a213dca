import { t } from 'i18next';

import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import { removeOverlay, setOverlay } from './Portal';
import { Sheet } from './Sheet';

const OVERLAY_ID = 'confirmation';

interface Confirmation {
  title: string;
  /** Names what the action affects. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function dismissConfirmation(): void {
  removeOverlay(OVERLAY_ID);
}

/** Asks the user in a sheet, and resolves to true if they confirm. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive = true } = confirmation;

  return new Promise((resolve) => {
    function closeSheet(isConfirmed: boolean) {
      dismissConfirmation();
      resolve(isConfirmed);
    }

    const footer = (
      <>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => closeSheet(true)}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="outline"
          onPress={() => closeSheet(false)}
        />
      </>
    );
    setOverlay(
      OVERLAY_ID,
      <Sheet title={title} footer={footer} onClose={() => closeSheet(false)}>
        <Text color="secondaryText">{message}</Text>
      </Sheet>,
    );
  });
}
