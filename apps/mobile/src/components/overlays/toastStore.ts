import * as Haptics from 'expo-haptics';
import { create } from 'zustand';

import { getErrorMessage } from '@/api/errors';

interface ToastState {
  toast: { message: string; isError: boolean } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showSuccessToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } });
  void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function showErrorToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: true } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows the outcome of a write that has no form. Resolves to true if `request` succeeded. */
export async function showOutcomeToast(
  request: Promise<unknown>,
  successMessage: string,
): Promise<boolean> {
  try {
    await request;
  } catch (error) {
    showErrorToast(getErrorMessage(error));
    return false;
  }
  showSuccessToast(successMessage);
  return true;
}
