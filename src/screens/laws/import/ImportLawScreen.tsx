import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { FormStatus } from '../../../components/FormStatus';
import { Hint } from '../../../components/Notice';
import { ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useImportLaw, useLawPreview } from '../../../hooks/useLaws';
import { useMembership } from '../../../hooks/useMembership';
import { useIsOnline } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { ArticleReview } from './ArticleReview';
import { blankValues, type LawFormValues } from './formValues';
import { LawDetailFields } from './LawDetailFields';
import { LawFileField } from './LawFileField';

const detailNames = ['lawTitle', 'lawNo', 'effectiveDate'] as const;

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

  // Going back from the review returns to the form.
  usePreventRemove(reviewedValues !== null, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setReviewedValues(null);
    else navigation.dispatch(action);
  });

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
        footer={
          <>
            <FormStatus draftForm={draftForm} />
            <ButtonRow>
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
            </ButtonRow>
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
        <LawDetailFields control={form.control} unclearDate={details?.unclearDate} />
      </ScrollBody>
    </Screen>
  );
}
