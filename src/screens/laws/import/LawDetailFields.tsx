import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { FormTextField } from '../../../components/TextField';
import type { LawFormValues } from './formValues';
import { ReplacedLawField } from './ReplacedLawField';

export function LawDetailFields({
  control,
  unclearDate,
}: {
  control: Control<LawFormValues>;
  unclearDate?: string | null;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="lawTitle"
        label={t('laws.import.lawTitle')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        isRequired
      />
      <FormTextField
        control={control}
        name="lawNo"
        label={t('laws.import.lawNo')}
        autoCorrect={false}
        isRequired
      />
      <Controller
        control={control}
        name="effectiveDate"
        rules={{ required: t('errors.FIELD_REQUIRED') }}
        render={({ field, fieldState }) => (
          <DateField
            label={t('laws.import.effectiveDate')}
            value={field.value || null}
            onChange={field.onChange}
            hint={unclearDate ? t('laws.import.unclearDate', { value: unclearDate }) : undefined}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="replacedLaw"
        render={({ field }) => <ReplacedLawField value={field.value} onChange={field.onChange} />}
      />
    </>
  );
}
