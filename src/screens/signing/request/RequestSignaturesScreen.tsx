import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SegmentedControl } from '../../../components/Choices';
import { Field } from '../../../components/Field';
import { getVisibleData, QueryBody, ScrollBody } from '../../../components/QueryView';
import { RestoredDraftNotice } from '../../../components/RestoredDraftNotice';
import { Screen } from '../../../components/Screen';
import { EmptyState } from '../../../components/States';
import { SubmitButton } from '../../../components/SubmitButton';
import { showToast } from '../../../components/Toast';
import { useDocument } from '../../../hooks/useDocuments';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRequestSignatures } from '../../../hooks/useSignatures';
import type { RootScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../types/api';
import { FileChoice, isPhoto, isSignable } from './FileChoice';
import { SignersField, type ChosenSigner } from './SignersField';

/** `signerIds` has the name of the request's field, so that the server's error lands on it. */
interface FormValues {
  fileIds: string[];
  signerIds: ChosenSigner[];
  mode: Schema<'SigningMode'>;
}

const SIGNING_MODES = ['sequential', 'parallel'] as const;

/** Returns the first PDF or, without one, every photo. */
function listDefaultFileIds(files: Schema<'Attachment'>[]): string[] {
  const pdf = files.find(file => isSignable(file) && !isPhoto(file));
  return (pdf ? [pdf] : files.filter(isPhoto)).map(file => file.id);
}

function RequestForm({
  document,
  files,
}: {
  document: Schema<'DocumentDetail'>;
  files: Schema<'Attachment'>[];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestSignatures = useRequestSignatures(document.id);
  const draftForm = useDraftForm<FormValues>(
    `requestSignatures:${document.id}:${document.revision}`,
    { fileIds: listDefaultFileIds(files), signerIds: [], mode: 'sequential' },
  );
  const { control } = draftForm.form;
  const rules = { required: t('errors.FIELD_REQUIRED') };
  const fileIds = useController({ control, name: 'fileIds', rules });
  const signers = useController({ control, name: 'signerIds', rules });
  const mode = useController({ control, name: 'mode' }).field;

  async function sendRequest(values: FormValues): Promise<void> {
    await requestSignatures.mutateAsync({
      ...values,
      signerIds: values.signerIds.map(signer => signer.id),
    });
    navigation.goBack();
    showToast(t('signing.requested'));
  }

  return (
    <Screen
      title={t('documents.actions.request_signatures')}
      subtitle={document.title}
      leading="close"
      footer={
        <SubmitButton
          draftForm={draftForm}
          icon="send"
          label={t('signing.sendRequest')}
          onSubmit={sendRequest}
        />
      }
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        <FileChoice
          files={files}
          selectedIds={fileIds.field.value}
          error={fileIds.fieldState.error?.message}
          onChange={fileIds.field.onChange}
        />
        <Field label={t('signing.mode')} hint={t(`signing.modeHints.${mode.value}`)}>
          <SegmentedControl
            options={SIGNING_MODES.map(value => ({ value, label: t(`signing.modes.${value}`) }))}
            value={mode.value}
            onChange={mode.onChange}
          />
        </Field>
        <SignersField
          signers={signers.field.value}
          isOrdered={mode.value === 'sequential'}
          error={signers.fieldState.error?.message}
          onChange={signers.field.onChange}
        />
      </ScrollBody>
    </Screen>
  );
}

export function RequestSignaturesScreen({
  navigation,
  route,
}: RootScreenProps<'RequestSignatures'>) {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const query = useDocument(documentId);
  const document = getVisibleData(query);
  const files = document?.attachments.filter(file => !file.isSuperseded) ?? [];
  if (document && files.some(isSignable)) return <RequestForm document={document} files={files} />;

  return (
    <Screen
      title={t('documents.actions.request_signatures')}
      leading="close"
      dataUpdatedAt={query.dataUpdatedAt}
    >
      <QueryBody query={query}>
        {({ actions }) => (
          <EmptyState
            icon="file-pdf-box"
            title={t('signing.noFileTitle')}
            text={t('errors.SIGNING_NEEDS_PDF')}
          >
            {actions.some(action => action.type === 'edit') && (
              <Button
                icon="paperclip"
                label={t('documents.form.editTitle')}
                onPress={() => navigation.navigate('EditDocument', { documentId })}
              />
            )}
          </EmptyState>
        )}
      </QueryBody>
    </Screen>
  );
}
