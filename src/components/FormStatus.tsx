import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DraftForm } from '../hooks/useDraftForm';
import { useIsOnline } from '../hooks/useServices';
import { ErrorNotice, Hint, Notice } from './Notice';

/** Above a form's buttons: why they are disabled, or why the last attempt failed. */
export function FormStatus<Values extends FieldValues>({
  draftForm,
}: {
  draftForm: DraftForm<Values>;
}) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: draftForm.form.control });
  if (!useIsOnline()) return <Hint text={t('common.formKeptOffline')} />;
  if (Object.keys(errors).length > 0)
    return <Notice tone="danger" icon="alert-circle-outline" text={t('common.checkFields')} />;
  return <ErrorNotice error={draftForm.submitError} />;
}
