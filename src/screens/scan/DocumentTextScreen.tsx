import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { SegmentedControl } from '../../components/Choices';
import { Notice } from '../../components/Notice';
import { getVisibleData, QueryBody, ScrollBody } from '../../components/QueryView';
import { RestoredDraftNotice } from '../../components/RestoredDraftNotice';
import { Screen } from '../../components/Screen';
import { SubmitButton } from '../../components/SubmitButton';
import { FormTextField } from '../../components/TextField';
import { showToast } from '../../components/Toast';
import { useDocument } from '../../hooks/useDocuments';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSaveDocumentText } from '../../hooks/useOcr';
import type { RootScreenProps } from '../../navigation/routes';
import { joinTexts } from '../../services/ocr/scanPages';
import type { Schema } from '../../types/api';
import { AttachmentReader } from './AttachmentReader';

const EDITOR_HEIGHT_FRACTION = 0.48;

interface TextValues {
  ocrText: string;
  isAppended: boolean;
}

interface Reading {
  file: Schema<'LinkedFile'>;
  pageTexts: string[];
}

function ReadingNotices({ file, pageTexts }: Reading) {
  const { t } = useTranslation();
  const unreadPageNumbers = pageTexts.flatMap((text, index) => (text ? [] : [index + 1]));
  return (
    <>
      {file.pageCount > pageTexts.length && (
        <Notice tone="warning" text={t('scan.pageLimit', { total: pageTexts.length })} />
      )}
      {unreadPageNumbers.length > 0 && (
        <Notice
          tone="warning"
          text={t('scan.unreadPages', { pageNumbers: unreadPageNumbers.join(', ') })}
        />
      )}
    </>
  );
}

/** Edits the document's text or, given `reading`, new text that joins or replaces it. */
function TextForm({
  document,
  reading,
}: {
  document: Schema<'DocumentDetail'>;
  reading?: Reading;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editorHeight = useWindowDimensions().height * EDITOR_HEIGHT_FRACTION;
  // The state that the form was filled from, which a live refresh of `document` must not change.
  const [{ id, revision, ocrText: savedText }] = useState(document);
  const canAppend = Boolean(reading && savedText);
  const draftForm = useDraftForm<TextValues>(
    `documentText:${id}:${revision}:${reading?.file.id ?? 'saved'}`,
    {
      ocrText: joinTexts(reading ? reading.pageTexts : [savedText]),
      isAppended: canAppend,
    },
  );
  const { control } = draftForm.form;
  const saveText = useSaveDocumentText(id);

  async function submitText({ ocrText, isAppended }: TextValues): Promise<void> {
    await saveText.mutateAsync({
      revision,
      ocrText: isAppended ? joinTexts([savedText, ocrText]) : ocrText,
    });
    navigation.goBack();
    showToast(t('common.saved'));
  }

  return (
    <Screen
      title={t('scan.correctText')}
      subtitle={reading?.file.name}
      leading="close"
      footer={<SubmitButton draftForm={draftForm} label={t('common.save')} onSubmit={submitText} />}
    >
      <ScrollBody>
        <RestoredDraftNotice {...draftForm} />
        {reading && <ReadingNotices {...reading} />}
        {canAppend && (
          <Controller
            control={control}
            name="isAppended"
            render={({ field }) => (
              <SegmentedControl
                options={[
                  { value: true, label: t('scan.appendText') },
                  { value: false, label: t('scan.replaceText') },
                ]}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <FormTextField
          multiline
          autoCorrect={false}
          control={control}
          name="ocrText"
          label={t('scan.text')}
          hint={t('scan.reviewHint')}
          style={{ minHeight: editorHeight, maxHeight: editorHeight }}
        />
      </ScrollBody>
    </Screen>
  );
}

export function DocumentTextScreen({ route }: RootScreenProps<'DocumentText'>) {
  const { t } = useTranslation();
  const { documentId, file } = route.params;
  const query = useDocument(documentId);
  const document = getVisibleData(query);
  if (!document)
    return (
      <Screen title={t('scan.text')} leading="close">
        <QueryBody query={query}>{() => null}</QueryBody>
      </Screen>
    );

  if (!file) return <TextForm document={document} />;
  return (
    <AttachmentReader file={file}>
      {pageTexts => <TextForm document={document} reading={{ file, pageTexts }} />}
    </AttachmentReader>
  );
}
