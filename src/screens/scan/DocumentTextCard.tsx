import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FileRow } from '../../components/files/FileRow';
import { OnlineButton } from '../../components/OnlineButton';
import { Sheet } from '../../components/Sheet';
import { Column, Row } from '../../components/Stack';
import { Caption, Heading, Text } from '../../components/Text';
import type { Schema } from '../../types/api';

const EXCERPT_LENGTH = 320;
const EXCERPT_LINE_COUNT = 6;

function CollapsibleText({ text }: { text: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const excerpt = text.slice(0, EXCERPT_LENGTH).split('\n', EXCERPT_LINE_COUNT).join('\n');
  const isLong = excerpt !== text;
  return (
    <>
      <Text variant="small" selectable>
        {isExpanded || !isLong ? text : `${excerpt.trimEnd()}…`}
      </Text>
      {isLong && (
        <Button
          variant="plain"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? t('scan.showLess') : t('scan.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

/** The recognised text and, for those who may change it, the ways to read and correct it. */
export function DocumentTextCard({ document }: { document: Schema<'DocumentDetail'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isChoosingFile, setIsChoosingFile] = useState(false);
  const { id: documentId, ocrText, actions, attachments } = document;
  const canEdit = actions.some(action => action.type === 'edit_text');
  const readableFiles = attachments.filter(file => !file.isSuperseded && file.pageCount > 0);
  const canRead = canEdit && readableFiles.length > 0;
  if (!ocrText && !canRead) return null;

  function openText(file?: Schema<'LinkedFile'>): void {
    setIsChoosingFile(false);
    navigation.navigate('DocumentText', { documentId, file });
  }

  return (
    <Card>
      <Row>
        <Column fill>
          <Heading>{t('scan.text')}</Heading>
          <Caption>{ocrText ? t('scan.mayHaveErrors') : t('scan.noText')}</Caption>
        </Column>
        {ocrText && canEdit ? (
          <IconButton icon="pencil-outline" label={t('scan.correctText')} onPress={openText} />
        ) : null}
      </Row>
      {ocrText ? <CollapsibleText text={ocrText} /> : null}
      {canRead && (
        <OnlineButton
          variant="tinted"
          icon="text-recognition"
          label={t('scan.readText')}
          onPress={() =>
            readableFiles.length > 1 ? setIsChoosingFile(true) : openText(readableFiles[0])
          }
        />
      )}
      {isChoosingFile && (
        <Sheet title={t('scan.chooseFile')} onClose={() => setIsChoosingFile(false)}>
          {readableFiles.map(file => (
            <FileRow key={file.id} file={file} onPress={() => openText(file)} />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
