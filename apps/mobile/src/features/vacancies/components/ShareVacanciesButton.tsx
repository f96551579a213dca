import type { RoomResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { IconButton } from '@/components/controls/IconButton';
import { FormSheet } from '@/components/forms/FormSheet';
import { TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { useServices } from '@/services/ServicesContext';
import { useScope } from '@/session/scope';
import { createTextSchema } from '@/utils/fieldSchemas';

import { buildVacancyMessage, groupVacantBeds } from '../vacancyMessage';

const vacancySchema = z.object({ message: createTextSchema(10_000) });

/** Renders nothing unless one property is selected and `rooms` has a vacant bed. */
export function ShareVacanciesButton({ rooms }: { rooms: RoomResponse[] }) {
  const { t } = useTranslation();
  const { property } = useScope();
  const [isOpen, setIsOpen] = useState(false);
  const groups = groupVacantBeds(rooms);

  if (!property || groups.length === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon="share-social-outline"
        label={t('vacancies.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <VacancySheet
          initialMessage={buildVacancyMessage(property, groups)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function VacancySheet({ initialMessage, onClose }: { initialMessage: string; onClose(): void }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const form = useAppForm({
    schema: vacancySchema,
    defaultValues: { message: initialMessage },
    saveValues: ({ message }) => sharing.shareText(message),
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t('vacancies.title')}
      submitLabel={t('vacancies.share')}
      worksOffline
      onClose={onClose}
    >
      <TextField form={form} name="message" label={t('vacancies.message')} multiline isTall />
    </FormSheet>
  );
}
