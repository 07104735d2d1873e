import { useEffect, useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { toErrorDetail } from '../errors';
import { useErrorText } from './useErrorText';
import { useAccountServices } from './useServices';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** The form opened with values from an earlier visit. */
  isRestored: boolean;
  /** Returns to `initialValues` and removes the draft. */
  startOver(): void;
  /** Validates, calls `save` and removes the draft. A server error that names a field is put on it. */
  submit(save: (values: Values) => Promise<void>): Promise<void>;
  /** The last failure of `submit` that belongs to no field. */
  submitError: unknown;
}

/** A form whose values survive leaving the screen and restarting the app. `name` identifies the draft. */
export function useDraftForm<Values extends FieldValues>(
  name: string,
  initialValues: Values,
): DraftForm<Values> {
  const { formDrafts } = useAccountServices();
  const getErrorText = useErrorText();
  const [draft, setDraft] = useState(() => formDrafts.get<Values>(name));
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmitting = useRef(false);
  const form = useForm<Values>({
    defaultValues: { ...initialValues, ...draft } as DefaultValues<Values>,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name: changedField }) => changedField && formDrafts.set(name, values),
      }),
    [form, formDrafts, name],
  );

  function showError(error: unknown): void {
    const { field } = toErrorDetail(error).params;
    if (typeof field === 'string' && field in initialValues)
      form.setError(field as Path<Values>, { message: getErrorText(error) }, { shouldFocus: true });
    else setSubmitError(error);
  }

  return {
    form,
    submitError,
    isRestored: draft !== undefined,
    startOver() {
      form.reset(initialValues);
      setDraft(undefined);
      formDrafts.set(name, undefined);
    },
    async submit(save) {
      if (isSubmitting.current) return;
      isSubmitting.current = true;
      setSubmitError(null);
      try {
        await form.handleSubmit(async values => {
          await save(values);
          formDrafts.set(name, undefined);
        })();
      } catch (error) {
        showError(error);
      } finally {
        isSubmitting.current = false;
      }
    },
  };
}
