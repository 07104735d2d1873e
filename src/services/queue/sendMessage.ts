import { createStore } from 'zustand/vanilla';
import type { LocalFile } from '../../device/types';
import { AppError } from '../../errors';
import type { Schema } from '../../types/api';
import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import { applyMessage } from '../chat/chatCache';
import type { SendContext, StoredAction } from './actions';

export interface MessagePayload {
  text: string;
  file?: LocalFile;
  document?: { id: string; title: string };
}

interface Upload {
  fraction: number;
  /** Set once the server has the file, so that a resend does not upload it again. */
  fileId?: string;
}

/** The uploads of unsent messages, by action id. */
export const messageUploads = createStore<Partial<Record<string, Upload>>>(() => ({}));

async function uploadOnce(
  { files }: SendContext,
  { id, orgId }: StoredAction,
  file: LocalFile,
): Promise<string> {
  const uploadedId = messageUploads.getState()[id]?.fileId;
  if (uploadedId) return uploadedId;
  const { id: fileId } = await files.upload(orgId, file, {
    onProgress: fraction => messageUploads.setState({ [id]: { fraction } }),
  });
  messageUploads.setState({ [id]: { fraction: 1, fileId } });
  return fileId;
}

/** The action's id is the client id, under which the server recognises a resent message. */
export async function sendMessage(
  context: SendContext,
  action: StoredAction<'message'>,
): Promise<void> {
  const { socket, queryClient } = context;
  const { id, orgId, subjectId, payload } = action;
  // A disconnected socket would buffer the event and hold up the queue until the timeout.
  if (!socket.connected) throw new AppError('UNREACHABLE');

  const newMessage: Schema<'NewMessageInput'> = {
    orgId,
    conversationId: subjectId,
    clientId: id,
    text: payload.text,
    fileId: payload.file && (await uploadOnce(context, action, payload.file)),
    documentId: payload.document?.id,
  };
  const result: Schema<'Acknowledgements'>['message:send'] = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck('message:send', newMessage);
  if ('code' in result) throw new AppError(result.code, result.params, result.status);
  applyMessage(queryClient, { orgId, message: result }, true);
}
