import type { VisitOutcome } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/display/Icon';
import { ActionList } from '@/components/overlays/ActionList';
import { Sheet } from '@/components/overlays/Sheet';

const OUTCOME_OPTIONS: { outcome: VisitOutcome; icon: IconName }[] = [
  { outcome: 'converted', icon: 'checkmark-circle-outline' },
  { outcome: 'not_interested', icon: 'thumbs-down-outline' },
  { outcome: 'no_show', icon: 'person-remove-outline' },
];

interface OutcomeSheetProps {
  visitorName: string;
  onSelect(outcome: VisitOutcome): void;
  onClose(): void;
}

export function OutcomeSheet({ visitorName, onSelect, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();
  const actions = OUTCOME_OPTIONS.map(({ outcome, icon }) => ({
    icon,
    label: t(`visits.outcomes.${outcome}`),
    hint: t(`visits.outcomeHints.${outcome}`),
    onPress: () => onSelect(outcome),
  }));

  return (
    <Sheet
      title={t('visits.close')}
      subtitle={t('visits.closeQuestion', { name: visitorName })}
      onClose={onClose}
    >
      <ActionList actions={actions} onClose={onClose} />
    </Sheet>
  );
}
