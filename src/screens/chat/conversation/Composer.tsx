import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/Button';
import { MessageInput } from '../../../components/chat/MessageInput';
import { ErrorNotice } from '../../../components/Notice';
import { limits } from '../../../config/limits';
import { AppError } from '../../../errors';
import { useDraftState } from '../../../hooks/useDraftState';
import { getTextDraftName, useSendMessages } from '../../../hooks/useMessages';
import { useReportTyping } from '../../../hooks/useTyping';
import type { Schema } from '../../../types/api';
import { AttachmentList, type Attachment } from './AttachmentList';
import { AttachmentTray } from './AttachmentTray';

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
  const [text, setText] = useDraftState(getTextDraftName(conversation.id), '');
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

  /** The tray and the keyboard together would leave no room for the messages. */
  function toggleTray(): void {
    Keyboard.dismiss();
    setIsTrayOpen(!isTrayOpen);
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
      <MessageInput
        leading={
          <IconButton
            icon={isTrayOpen ? 'close' : 'paperclip'}
            label={isTrayOpen ? t('common.close') : t('chat.attach')}
            onPress={toggleTray}
          />
        }
        placeholder={t('chat.message')}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsTrayOpen(false)}
        sendLabel={t('common.send')}
        canSend={canSend}
        onSend={sendDraft}
      />
    </>
  );
}
