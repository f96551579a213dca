import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';

import type { FormSubmission } from './useAppForm';

const mountedForms = new Set<FormSubmission>();

function hasUnsavedInput({ isDirty, isSaved }: FormSubmission): boolean {
  return isDirty && !isSaved;
}

/** Asks before an action that resets every open screen. Resolves to true if it may proceed. */
export async function confirmDiscardOfMountedForms(): Promise<boolean> {
  const dirtyForm = Array.from(mountedForms).find(hasUnsavedInput);
  return dirtyForm ? dirtyForm.confirmDiscard() : true;
}

/** Asks before the screen closes with unsaved input in `form`. */
export function useDiscardPrompt(form: FormSubmission): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedInput(form), async ({ data }) => {
    if (await form.confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    mountedForms.add(form);
    return () => void mountedForms.delete(form);
  }, [form]);
}
