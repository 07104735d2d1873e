import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryBody, ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { SubmitButton } from '../../../components/SubmitButton';
import { showToast } from '../../../components/Toast';
import { AppError, hasErrorCode } from '../../../errors';
import { useDocument, useEditDocument } from '../../../hooks/useDocuments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { useScanResult } from '../../scan/useScanResult';
import { DocumentFields } from './DocumentFields';
import {
  convertToFormValues,
  convertToRequestFields,
  selectChangedValues,
  type DocumentFormValues,
} from './formValues';

interface EditDocumentFormProps {
  document: Schema<'DocumentDetail'>;
  loadLatestDocument(): Promise<Schema<'DocumentDetail'> | undefined>;
}

function EditDocumentForm({ document, loadLatestDocument }: EditDocumentFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The revision that the form was filled from, which a live refresh of `document` must not change.
  const [baseDocument, setBaseDocument] = useState(document);
  const [draftName] = useState(`editDocument:${document.id}:${document.revision}`);
  const draftForm = useDraftForm(draftName, convertToFormValues(baseDocument));
  useScanResult(draftForm.form);
  const editDocument = useEditDocument(document.id);

  /** Takes another user's edit into the form. Returns false if that edit cannot be loaded. */
  async function mergeLatestRevision(values: DocumentFormValues): Promise<boolean> {
    const latestDocument = await loadLatestDocument();
    if (!latestDocument || latestDocument.revision === baseDocument.revision) return false;
    const ownChanges = selectChangedValues(convertToFormValues(baseDocument), values);
    draftForm.form.reset({ ...convertToFormValues(latestDocument), ...ownChanges });
    setBaseDocument(latestDocument);
    return true;
  }

  async function saveDocument(values: DocumentFormValues): Promise<void> {
    const { revision } = baseDocument;
    try {
      await editDocument.mutateAsync({ ...convertToRequestFields(values), revision });
    } catch (error) {
      const isMerged =
        hasErrorCode(error, 'DOCUMENT_CHANGED') && (await mergeLatestRevision(values));
      throw isMerged ? new AppError('DOCUMENT_MERGED') : error;
    }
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
        <DocumentFields
          form={draftForm.form}
          isRegistered={document.registeredAt !== null}
          isSigned={document.signRequest !== null}
        />
      </ScrollBody>
    </Screen>
  );
}

export function EditDocumentScreen({ route }: RootScreenProps<'EditDocument'>) {
  const { t } = useTranslation();
  const query = useDocument(route.params.documentId);
  const document = getVisibleData(query);
  const loadLatestDocument = async () => (await query.refetch()).data;
  if (document)
    return <EditDocumentForm document={document} loadLatestDocument={loadLatestDocument} />;
  return (
    <Screen title={t('documents.form.editTitle')} leading="close">
      <QueryBody query={query}>{() => null}</QueryBody>
    </Screen>
  );
}
