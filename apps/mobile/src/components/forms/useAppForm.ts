import { zodResolver } from '@hookform/resolvers/zod';
import i18next, { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { getFailureMessage, normalizeError } from '@/api/errors';

import { confirmAction } from '../overlays/confirmAction';

interface AppFormOptions<TInput extends FieldValues, TOutput, TResult> {
  schema: z.ZodType<TOutput, TInput>;
  defaultValues: DefaultValues<NoInfer<TInput>>;
  saveValues(values: TOutput): Promise<TResult> | TResult;
  onSaved?(result: TResult, values: TOutput): void;
}

/** What `FormScreen` and `FormSheet` need from a form. */
export interface FormSubmission {
  isDirty: boolean;
  isSaved: boolean;
  isSubmitting: boolean;
  /** The server's reason for the last failed save, unless a field is showing it. */
  submitError: string | undefined;
  submitForm(): Promise<void>;
  /** Resolves to true when the form may close: it is unchanged, saved, or the user agreed. */
  confirmDiscard(): Promise<boolean>;
}

export type AppForm<TInput extends FieldValues> = FormSubmission &
  Omit<UseFormReturn<TInput, unknown, unknown>, 'handleSubmit'> & {
    /** The fields that are on screen, and so can show a server error. */
    visibleFieldNames: Set<string>;
  };

/** A form that submits once per press and keeps its input when the save fails. */
export function useAppForm<TInput extends FieldValues, TOutput, TResult>(
  options: AppFormOptions<TInput, TOutput, TResult>,
): AppForm<TInput> {
  const { schema, defaultValues, saveValues, onSaved } = options;
  const { handleSubmit, ...form } = useForm<TInput, unknown, TOutput>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const [visibleFieldNames] = useState(() => new Set<string>());
  const [isSaved, setIsSaved] = useState(false);
  // A ref, because a second press can arrive before the next render.
  const phaseRef = useRef<'editing' | 'saving' | 'saved'>('editing');

  // An error's message is translated when it is set, so it would stay in the previous language.
  const { clearErrors } = form;
  useEffect(() => {
    const clearAllErrors = () => clearErrors();
    i18next.on('languageChanged', clearAllErrors);
    return () => i18next.off('languageChanged', clearAllErrors);
  }, [clearErrors]);

  function showSaveError(error: unknown) {
    const failure = normalizeError(error);
    const fieldName = failure.fieldName ?? '';
    const errorPath = visibleFieldNames.has(fieldName) ? (fieldName as FieldPath<TInput>) : 'root';
    form.setError(errorPath, { message: getFailureMessage(failure) }, { shouldFocus: true });
  }

  async function saveOnce(values: TOutput) {
    if (phaseRef.current !== 'editing') {
      return;
    }
    phaseRef.current = 'saving';
    let result: TResult;
    try {
      result = await saveValues(values);
    } catch (error) {
      phaseRef.current = 'editing';
      showSaveError(error);
      return;
    }
    phaseRef.current = 'saved';
    setIsSaved(true);
    onSaved?.(result, values);
  }

  async function confirmDiscard() {
    if (!isDirty || phaseRef.current === 'saved') {
      return true;
    }
    return confirmAction({
      title: t('forms.discardTitle'),
      message: t('forms.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('forms.keepEditing'),
    });
  }

  return {
    ...form,
    // A saved form ignores further presses until it is reset.
    reset: (...resetArguments) => {
      phaseRef.current = 'editing';
      setIsSaved(false);
      form.reset(...resetArguments);
    },
    visibleFieldNames,
    isDirty,
    isSaved,
    isSubmitting,
    submitError: errors.root?.message,
    submitForm: () => handleSubmit(saveOnce)(),
    confirmDiscard,
  };
}
