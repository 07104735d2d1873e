import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { FormStatus } from '../../../components/FormStatus';
import { ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useCreateDocument } from '../../../hooks/useDocuments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useIsRegistrar, useMembership } from '../../../hooks/useMembership';
import { useIsOnline } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import { useScanResult } from '../../scan/useScanResult';
import { DocumentFields } from './DocumentFields';
import { convertToRequestFields, createBlankValues } from './formValues';

export function NewDocumentScreen({ navigation, route }: RootScreenProps<'NewDocument'>) {
  const { t } = useTranslation();
  const membership = useMembership();
  const isOnline = useIsOnline();
  const primaryAction = useIsRegistrar() ? 'register' : 'send_to_secretariat';
  const draftForm = useDraftForm(
    `newDocument:${membership.orgId}`,
    createBlankValues(route.params.direction ?? 'internal', membership),
  );
  useScanResult(draftForm.form);
  const createDocument = useCreateDocument();
  const isSavingDraft = createDocument.isPending && createDocument.variables.isDraft;

  const saveDocument = (isDraft: boolean) =>
    draftForm.submit(async values => {
      const { id, refNo } = await createDocument.mutateAsync({
        ...convertToRequestFields(values),
        isDraft,
      });
      navigation.replace('Document', { documentId: id });
      showToast(isDraft ? t('common.saved') : t(`documents.done.${primaryAction}`, { refNo }));
    });

  return (
    <Screen
      title={t('documents.form.newTitle')}
      leading="close"
      footer={
        <>
          <FormStatus draftForm={draftForm} />
          <ButtonRow>
            <Button
              fill
              variant="outline"
              label={t('documents.form.saveDraft')}
              disabled={!isOnline}
              isLoading={isSavingDraft}
              onPress={() => saveDocument(true)}
            />
            <Button
              fill
              label={t(`documents.actions.${primaryAction}`)}
              disabled={!isOnline}
              isLoading={createDocument.isPending && !isSavingDraft}
              onPress={() => saveDocument(false)}
            />
          </ButtonRow>
        </>
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <DocumentFields form={draftForm.form} />
      </ScrollBody>
    </Screen>
  );
}
