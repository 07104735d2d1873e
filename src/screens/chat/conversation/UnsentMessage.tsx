import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { Bubble, BubblePanel, bubbleStyles } from '../../../components/chat/Bubble';
import { FileRow } from '../../../components/files/FileRow';
import { ListRow } from '../../../components/ListRow';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccountServices, useIsOnline } from '../../../hooks/useServices';
import { translateError } from '../../../i18n';
import { joinCaption } from '../../../i18n/formats';
import type { QueueItem } from '../../../services/queue/actionQueue';
import { messageUploads } from '../../../services/queue/sendMessage';
import { spacing, tones } from '../../../theme';
import { PHOTO_SIZE } from './MessageAttachments';
import { MessageText, StatusLine } from './MessageText';
import { isImage, PickedPhoto } from './PickedPhoto';

function useStatusText({ id, refusal }: QueueItem<'message'>): string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const upload = useStore(messageUploads, uploads => uploads[id]);
  if (refusal) return t('chat.notSent');
  if (!isOnline) return t('queue.waiting');
  return joinCaption(t('chat.sending'), upload && `${Math.round(upload.fraction * 100)}%`);
}

/** A message in the offline queue: waiting, uploading or refused. */
export function UnsentMessage({ item }: { item: QueueItem<'message'> }) {
  const { t } = useTranslation();
  const { queue } = useAccountServices();
  const status = useStatusText(item);
  const {
    refusal,
    payload: { text, file, document },
  } = item;
  // A refused image may be undecodable, so it is shown by name.
  const showsPhoto = file !== undefined && isImage(file) && !refusal;

  return (
    <Column gap="xs" style={styles.container}>
      <Bubble isOwn isWide={!showsPhoto && Boolean(file ?? document)}>
        {showsPhoto && <PickedPhoto file={file} style={[bubbleStyles.inset, PHOTO_SIZE]} />}
        {file && !showsPhoto && (
          <BubblePanel>
            <FileRow file={file} />
          </BubblePanel>
        )}
        {document && (
          <BubblePanel>
            <ListRow icon="file-document-outline" title={document.title} />
          </BubblePanel>
        )}
        <StatusLine
          isOwn
          status={status}
          mark={{ icon: refusal ? 'alert-circle-outline' : 'clock-outline' }}
        >
          {text ? <MessageText text={text} isOwn /> : null}
        </StatusLine>
      </Bubble>
      {refusal && (
        <Row justify="flex-end">
          <Column fill>
            <Text role="alert" variant="small" color={tones.danger.text} align="right">
              {translateError(t, refusal)}
            </Text>
          </Column>
          <Button
            variant="dangerOutline"
            label={t('chat.discard')}
            onPress={() => queue.dismiss(item.id)}
          />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xs } });
