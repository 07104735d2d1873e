import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toErrorDetail } from '../errors';
import { translateError } from '../i18n';

/** Returns a function that gives the user's sentence for an error, or undefined for no error. */
export function useErrorText(): (error: unknown) => string | undefined {
  const { t } = useTranslation();
  return useCallback(error => (error ? translateError(t, toErrorDetail(error)) : undefined), [t]);
}

/** Splits the error of a form with one field into that field's sentence and any other failure. */
export function useFieldError(error: unknown): { fieldText?: string; otherError?: unknown } {
  const getErrorText = useErrorText();
  return 'field' in toErrorDetail(error).params
    ? { fieldText: getErrorText(error) }
    : { otherError: error };
}
