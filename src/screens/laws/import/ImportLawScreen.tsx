import { useEffect, useState } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateField';
import { FormStatus } from '../../../components/FormStatus';
import { Hint } from '../../../components/Notice';
import { ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { Row } from '../../../components/Stack';
import { FormTextField } from '../../../components/TextField';
import { showToast } from '../../../components/Toast';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useImportLaw, useLawPreview } from '../../../hooks/useLaws';
import { useMembership } from '../../../hooks/useMembership';
import { useIsOnline } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { ArticleReview } from './ArticleReview';
import { blankValues, type LawFormValues } from './formValues';
import { LawFileField } from './LawFileField';
import { ReplacedLawField } from './ReplacedLawField';

const detailNames = ['lawTitle', 'lawNo', 'effectiveDate'] as const;

function DetailFields({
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

export function ImportLawScreen({ navigation }: RootScreenProps<'ImportLaw'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const draftForm = useDraftForm(`importLaw:${useMembership().orgId}`, blankValues);
  const { form } = draftForm;
  const file = useWatch({ control: form.control, name: 'file' });
  const preview = useLawPreview(file?.fileId);
  const importLaw = useImportLaw();
  const [reviewedValues, setReviewedValues] = useState<LawFormValues | null>(null);
  const details = preview.data?.details;

  // A sheet's own columns fill the fields that are still blank.
  useEffect(() => {
    for (const name of detailNames)
      if (details?.[name] && !form.getValues(name))
        form.setValue(name, details[name], { shouldValidate: true });
  }, [details, form]);

  async function saveLaw(fileId: string): Promise<void> {
    await draftForm.submit(async ({ lawTitle, lawNo, effectiveDate, replacedLaw }) => {
      const law = await importLaw.mutateAsync({
        fileId,
        lawTitle,
        lawNo,
        effectiveDate,
        replacedLawId: replacedLaw?.id,
      });
      navigation.replace('Law', { lawId: law.id });
      showToast(t('laws.import.saved'));
    });
    if (detailNames.some(name => form.getFieldState(name).invalid)) setReviewedValues(null);
  }

  const fileId = file?.fileId;
  if (reviewedValues && preview.data && fileId)
    return (
      <Screen
        title={t('laws.import.review')}
        leading="close"
        footer={
          <>
            <FormStatus draftForm={draftForm} />
            <Row align="stretch">
              <Button
                fill
                variant="outline"
                label={t('laws.import.editDetails')}
                onPress={() => setReviewedValues(null)}
              />
              <Button
                fill
                label={t('common.save')}
                disabled={!isOnline}
                isLoading={importLaw.isPending}
                onPress={() => saveLaw(fileId)}
              />
            </Row>
          </>
        }
      >
        <ArticleReview preview={preview.data} values={reviewedValues} />
      </Screen>
    );

  const isFileUnread = file !== null && !preview.data;
  return (
    <Screen
      title={t('laws.import.title')}
      leading="close"
      footer={
        <>
          <FormStatus draftForm={draftForm} />
          {isFileUnread && isOnline && <Hint text={t('laws.import.needsReadableFile')} />}
          <Button
            label={t('laws.import.review')}
            disabled={isFileUnread}
            onPress={form.handleSubmit(values => setReviewedValues(values))}
          />
        </>
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <LawFileField control={form.control} preview={preview} />
        <DetailFields control={form.control} unclearDate={details?.unclearDate} />
      </ScrollBody>
    </Screen>
  );
}
