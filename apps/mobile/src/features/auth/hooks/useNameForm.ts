import { updateMe } from '@roostdesk/contracts';
import { z } from 'zod';

import { useApiMutation } from '@/api/useApiMutation';
import { useAppForm, type AppForm } from '@/components/forms/useAppForm';
import { useSession, useSessionStore } from '@/session/stores';
import { personNameSchema } from '@/utils/fieldSchemas';

const nameFormSchema = z.object({ name: personNameSchema });

export function useNameForm(onSaved?: () => void): AppForm<{ name: string }> {
  const { user } = useSession();
  const updateUser = useSessionStore((state) => state.updateUser);
  const mutation = useApiMutation(['team'], (_options, body: { name: string }) =>
    updateMe({ body }),
  );

  return useAppForm({
    schema: nameFormSchema,
    defaultValues: { name: user.name ?? '' },
    saveValues: mutation.mutateAsync,
    onSaved: (updatedUser) => {
      updateUser(updatedUser);
      onSaved?.();
    },
  });
}
