import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ErrorNotice } from '../../../components/Notice';
import { Row } from '../../../components/Stack';
import { MAXIMUM_FONT_SCALE, useFontStyle } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { limits } from '../../../config/limits';
import { AppError } from '../../../errors';
import { useDraftState } from '../../../hooks/useDraftState';
import { useSendMessages } from '../../../hooks/useMessages';
import { useReportTyping } from '../../../hooks/useTyping';
import { colors, MINIMUM_TARGET_SIZE, radii, spacing, textVariants } from '../../../theme';
import type { Schema } from '../../../types/api';
import { AttachmentList, AttachmentTray, type Attachment } from './AttachmentTray';

const NO_ATTACHMENTS: Attachment[] = [];

function findLimitError(text: string, attachments: Attachment[]): AppError | null {
  if (text.length > limits.messageLength)
    return new AppError('TEXT_TOO_LONG', { maximum: limits.messageLength });
  const hasOversizedFile = attachments.some(
    ({ file }) => file && file.sizeBytes > limits.fileMegabytes * 1024 * 1024,
  );
  return hasOversizedFile
    ? new AppError('FILE_TOO_LARGE', { megabytes: limits.fileMegabytes })
    : null;
}

export function Composer({ conversation }: { conversation: Schema<'Conversation'> }) {
  const { t } = useTranslation();
  const fontStyle = useFontStyle('regular');
  const [text, setText] = useDraftState(`message:${conversation.id}`, '');
  const [attachments, setAttachments] = useDraftState(
    `attachments:${conversation.id}`,
    NO_ATTACHMENTS,
  );
  const [isTrayOpen, setIsTrayOpen] = useState(false);
  const send = useSendMessages(conversation);
  const reportTyping = useReportTyping(conversation.id);
  const limitError = findLimitError(text, attachments);
  const canSend = !limitError && (text.trim() !== '' || attachments.length > 0);

  function changeText(newText: string): void {
    setText(newText);
    if (newText !== '') reportTyping();
  }

  function addAttachments(added: Attachment[]): void {
    setAttachments(current => [...current, ...added]);
    setIsTrayOpen(false);
  }

  /** Each attachment is a message of its own, and the text goes with the last. */
  function sendDraft(): void {
    const payloads = attachments.map(attachment => ({ ...attachment, text: '' }));
    const lastPayload = { ...payloads.pop(), text: text.trim() };
    setText('');
    setAttachments(NO_ATTACHMENTS);
    send.mutate([...payloads, lastPayload], {
      onError() {
        setText(current => `${text}${current}`);
        setAttachments(current => [...attachments, ...current]);
      },
    });
  }

  return (
    <>
      <ErrorNotice error={limitError ?? send.error} />
      {attachments.length > 0 && (
        <AttachmentList
          attachments={attachments}
          onRemove={removed => setAttachments(attachments.filter(other => other !== removed))}
        />
      )}
      {isTrayOpen && <AttachmentTray onAdd={addAttachments} />}
      <Row align="flex-end">
        <IconButton
          icon={isTrayOpen ? 'close' : 'paperclip'}
          label={isTrayOpen ? t('common.close') : t('chat.attach')}
          onPress={() => setIsTrayOpen(!isTrayOpen)}
        />
        <TextInput
          multiline
          value={text}
          onChangeText={changeText}
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
          // A grown input does not always shrink when its value is cleared.
          numberOfLines={text === '' ? 1 : undefined}
          style={[styles.input, fontStyle]}
        />
        <Touchable
          aria-label={t('common.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={[styles.send, !canSend && styles.disabledSend]}
        >
          <Icon name="send" color={canSend ? colors.onPrimary : colors.textSecondary} />
        </Touchable>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MINIMUM_TARGET_SIZE,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingVertical: 9,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    fontSize: textVariants.body.fontSize,
    lineHeight: textVariants.body.lineHeight,
    color: colors.text,
  },
  send: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.primary,
  },
  disabledSend: { backgroundColor: colors.border },
});
