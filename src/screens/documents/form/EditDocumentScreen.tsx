import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryBody, ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { SubmitButton } from '../../../components/SubmitButton';
import { showToast } from '../../../components/Toast';
import { useDocument, useEditDocument } from '../../../hooks/useDocuments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { useScanResult } from '../../scan/useScanResult';
import { DocumentFields } from './DocumentFields';
import { convertToFormValues, convertToRequestFields, type DocumentFormValues } from './formValues';

function EditDocumentForm({ document }: { document: Schema<'DocumentDetail'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The revision that the form was filled from, which a live refresh of `document` must not change.
  const [revision] = useState(document.revision);
  const draftForm = useDraftForm(
    `editDocument:${document.id}:${revision}`,
    convertToFormValues(document),
  );
  useScanResult(draftForm.form);
  const editDocument = useEditDocument(document.id);

  async function saveDocument(values: DocumentFormValues): Promise<void> {
    await editDocument.mutateAsync({ ...convertToRequestFields(values), revision });
    navigation.goBack();
    showToast(t('common.saved'));
  }

  return (
    <Screen
      title={t('documents.form.editTitle')}
      leading="close"
      footer={
        <SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={saveDocument} />
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <DocumentFields form={draftForm.form} isRegistered={document.registeredAt !== null} />
      </ScrollBody>
    </Screen>
  );
}

export function EditDocumentScreen({ route }: RootScreenProps<'EditDocument'>) {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);
  const document = getVisibleData(query);
  if (document) return <EditDocumentForm document={document} />;
  return (
    <Screen title={t('documents.form.editTitle')} leading="close">
      <QueryBody query={query}>{() => null}</QueryBody>
    </Screen>
  );
}
