import type { VisitOutcome, VisitResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { confirmAction } from '@/components/overlays/confirmAction';
import { hideToast, showOutcomeToast } from '@/components/overlays/toastStore';

import { useAcceptVisitMutation, useCloseVisitMutation } from '../hooks/visitQueries';
import { OutcomeSheet } from './OutcomeSheet';

interface VisitActionsProps {
  visit: VisitResponse;
  mainVariant: 'primary' | 'tonal';
  onReschedule(): void;
}

/** Reschedule, and the next step of an open visit: Accept or Close. */
export function VisitActions({ visit, mainVariant, onReschedule }: VisitActionsProps) {
  const { t } = useTranslation();
  const acceptMutation = useAcceptVisitMutation(visit.id);
  const closeMutation = useCloseVisitMutation(visit.id);
  const [isChoosingOutcome, setIsChoosingOutcome] = useState(false);

  async function offerBooking() {
    // The toast would cover the sheet's message.
    hideToast();
    const isConfirmed = await confirmAction({
      title: t('visits.bookTitle'),
      message: t('visits.bookMessage', { name: visit.visitorName }),
      confirmLabel: t('visits.bookBed'),
      cancelLabel: t('visits.bookLater'),
      isDestructive: false,
    });
    if (isConfirmed) {
      router.navigate(`/visits/${visit.id}/booking`);
    }
  }

  async function closeVisit(outcome: VisitOutcome) {
    const isClosed = await showOutcomeToast(closeMutation.mutateAsync(outcome), t('visits.closed'));
    if (isClosed && outcome === 'converted') {
      await offerBooking();
    }
  }

  return (
    <>
      <EqualColumns minWidth={120}>
        <Button label={t('visits.reschedule')} variant="outline" onPress={onReschedule} />
        {/* A saved step stays busy until the refetched visit replaces its button. */}
        {visit.status === 'requested' ? (
          <Button
            label={t('visits.accept')}
            variant={mainVariant}
            isLoading={acceptMutation.isPending || acceptMutation.isSuccess}
            onPress={() => showOutcomeToast(acceptMutation.mutateAsync(), t('visits.accepted'))}
          />
        ) : (
          <Button
            label={t('visits.close')}
            variant={mainVariant}
            isLoading={closeMutation.isPending || closeMutation.isSuccess}
            onPress={() => setIsChoosingOutcome(true)}
          />
        )}
      </EqualColumns>
      {isChoosingOutcome && (
        <OutcomeSheet
          visitorName={visit.visitorName}
          onSelect={closeVisit}
          onClose={() => setIsChoosingOutcome(false)}
        />
      )}
    </>
  );
}
