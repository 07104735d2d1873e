import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormStatus } from '../../../components/FormStatus';
import { getVisibleData, QueryBody, ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useDocument, useEditDocument } from '../../../hooks/useDocuments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useIsOnline } from '../../../hooks/useServices';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { useScanResult } from '../../scan/useScanResult';
import { DocumentFields } from './DocumentFields';
import { convertToFormValues, convertToRequestFields } from './formValues';

function EditDocumentForm({ document }: { document: Schema<'DocumentDetail'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  // The revision that the form was filled from, which a live refresh of `document` must not change.
  const [revision] = useState(document.revision);
  const draftForm = useDraftForm(
    `editDocument:${document.id}:${revision}`,
    convertToFormValues(document),
  );
  useScanResult(draftForm.form);
  const editDocument = useEditDocument(document.id);

  const saveDocument = () =>
    draftForm.submit(async values => {
      await editDocument.mutateAsync({ ...convertToRequestFields(values), revision });
      navigation.goBack();
      showToast(t('common.saved'));
    });

  return (
    <Screen
      title={t('documents.form.editTitle')}
      leading="close"
      footer={
        <>
          <FormStatus draftForm={draftForm} />
          <Button
            label={t('common.save')}
            disabled={!isOnline}
            isLoading={editDocument.isPending}
            onPress={saveDocument}
          />
        </>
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
