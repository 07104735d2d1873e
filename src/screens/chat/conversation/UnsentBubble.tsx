import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../components/Button';
import { FileRow } from '../../../components/files/FileRow';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAccountServices, useIsOnline } from '../../../hooks/useServices';
import { translateError } from '../../../i18n';
import type { QueueItem } from '../../../services/queue/actionQueue';
import { messageUploads } from '../../../services/queue/sendMessage';
import { colors, spacing, tones } from '../../../theme';
import { Bubble, BubblePanel, BubbleStatus } from './Bubble';

/** A message in the offline queue: waiting, uploading or refused. */
export function UnsentBubble({ item }: { item: QueueItem<'message'> }) {
  const { t } = useTranslation();
  const { queue } = useAccountServices();
  const isOnline = useIsOnline();
  const upload = useStore(messageUploads, uploads => uploads[item.id]);
  const {
    refusal,
    payload: { text, file, document },
  } = item;
  const waitingText = isOnline ? t('chat.sending') : t('queue.waiting');

  return (
    <>
      <Bubble isOwn isWide={Boolean(file ?? document)}>
        {file && (
          <BubblePanel>
            <FileRow file={file}>
              {isOnline && !refusal && (
                <ProgressBar fraction={upload?.fraction ?? 0} label={t('files.uploading')} />
              )}
            </FileRow>
          </BubblePanel>
        )}
        {document && (
          <BubblePanel>
            <ListRow icon="file-document-outline" title={document.title} />
          </BubblePanel>
        )}
        {text ? (
          <Text selectable color={colors.onPrimary}>
            {text}
          </Text>
        ) : null}
        <BubbleStatus
          isOwn
          text={refusal ? t('chat.notSent') : waitingText}
          mark={{ icon: refusal ? 'alert-circle-outline' : 'clock-outline' }}
        />
      </Bubble>
      {refusal && (
        <Row justify="flex-end" style={styles.refusal}>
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
    </>
  );
}

const styles = StyleSheet.create({ refusal: { marginTop: spacing.xs } });
