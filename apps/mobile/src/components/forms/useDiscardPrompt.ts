import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import type { FormSubmission } from './useAppForm';

/** Asks before the screen closes with unsaved input in `form`. */
export function useDiscardPrompt(form: FormSubmission): void {
  const navigation = useNavigation();
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (await form.confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}
